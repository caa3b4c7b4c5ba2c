export const settings = {
  appName: "Cairnbook",
  tagline: "No account. No ads. Your hikes stay yours.",
  welcome: {
    plan: "Plan routes with grades and restrictions",
    record: "Record your hike without reception",
    summits: "Collect every summit you reach",
    accept: "I understand",
  },
  display: "Display",
  units: { label: "Units", metric: "Metric (km, m)", imperial: "Imperial (mi, ft)" },
  theme: { label: "Theme", system: "System", light: "Light", dark: "Dark" },
  about: {
    title: "About Cairnbook",
    description: "Safety notice, privacy and data credits",
    version: "Version {{version}}",
    privacyTitle: "What leaves your phone",
    privacy: {
      map: {
        title: "Map areas",
        text: "The server sees which map tiles you load. Restrictions and peaks are fetched for squares of about 25 km.",
      },
      routing: { title: "Waypoints", text: "Sent to the server to find a route. They are not stored." },
      weather: {
        title: "Your rough position",
        text: "Rounded to about 1 km and passed to the weather service while you record with weather alerts on.",
      },
      search: { title: "Search words", text: "Passed to camptocamp.org when you search community reports." },
      sync: {
        title: "Hikes, photos and notes",
        text: "Never sent to the Cairnbook server. They go to your own cloud if you turn on sync.",
      },
    },
    creditsTitle: "Data credits",
    credits: {
      map: { title: "Map, trails and peaks", text: "© OpenStreetMap contributors, ODbL" },
      elevation: {
        title: "Elevation",
        text: "Copernicus WorldDEM-30 © DLR e.V. 2010–2014 and © Airbus Defence and Space GmbH 2014–2018, provided by the European Union and ESA; SRTM by NASA and USGS",
      },
      zones: { title: "Swiss restrictions", text: "© BAFU and the cantons, VBS, ASTRA and SchweizMobil" },
      weather: { title: "Weather", text: "Open-Meteo.com, CC BY 4.0" },
      reports: { title: "Hike reports", text: "camptocamp.org and its authors, CC BY-NC-ND 3.0" },
    },
  },
};
