import type { settings as en } from "@/i18n/en/settings";

export const settings: typeof en = {
  appName: "Cairnbook",
  tagline: "Kein Konto. Keine Werbung. Deine Touren gehören dir.",
  welcome: {
    plan: "Plane Routen mit Schwierigkeit und Schutzgebieten",
    record: "Zeichne deine Tour auch ohne Empfang auf",
    summits: "Sammle jeden erreichten Gipfel",
    accept: "Verstanden",
  },
  display: "Darstellung",
  units: { label: "Einheiten", metric: "Metrisch (km, m)", imperial: "Imperial (mi, ft)" },
  theme: { label: "Design", system: "System", light: "Hell", dark: "Dunkel" },
  about: {
    title: "Über Cairnbook",
    description: "Sicherheitshinweis, Datenschutz und Quellen",
    version: "Version {{version}}",
    privacyTitle: "Was dein Telefon verlässt",
    privacy: {
      map: {
        title: "Kartenausschnitte",
        text: "Der Server sieht, welche Kartenkacheln du lädst. Einschränkungen und Gipfel werden für Quadrate von etwa 25 km abgerufen.",
      },
      routing: { title: "Wegpunkte", text: "Gehen zur Routensuche an den Server und werden nicht gespeichert." },
      weather: {
        title: "Dein ungefährer Standort",
        text: "Geht auf etwa 1 km gerundet an den Wetterdienst, solange du mit Wetterwarnungen aufzeichnest.",
      },
      search: { title: "Suchbegriffe", text: "Gehen an camptocamp.org, wenn du Tourenberichte suchst." },
      sync: {
        title: "Touren, Fotos und Notizen",
        text: "Gehen nie an den Cairnbook-Server. Mit eingeschalteter Synchronisierung gehen sie in deine eigene Cloud.",
      },
    },
    creditsTitle: "Datenquellen",
    credits: {
      map: { title: "Karte, Wege und Gipfel", text: "© OpenStreetMap-Mitwirkende, ODbL" },
      elevation: {
        title: "Höhendaten",
        text: "Copernicus WorldDEM-30 © DLR e.V. 2010–2014 und © Airbus Defence and Space GmbH 2014–2018, bereitgestellt von der Europäischen Union und der ESA; SRTM von NASA und USGS",
      },
      zones: { title: "Schweizer Schutz- und Sperrgebiete", text: "© BAFU und Kantone, VBS, ASTRA und SchweizMobil" },
      weather: { title: "Wetter", text: "Open-Meteo.com, CC BY 4.0" },
      reports: { title: "Tourenberichte", text: "camptocamp.org und die Verfassenden, CC BY-NC-ND 3.0" },
    },
  },
};
