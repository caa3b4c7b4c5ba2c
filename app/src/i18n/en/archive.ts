export const archive = {
  hikes: "Hikes",
  hikeCount_one: "{{count}} hike",
  hikeCount_other: "{{count}} hikes",
  search: "Search names, notes and summits",
  year: "Year",
  allYears: "All years",
  record: "Record a hike",
  importGpx: "Import GPX",
  empty: {
    title: "No hikes yet — record or import one",
    message: "Every hike is kept here with its track, photos and notes.",
  },
  noMatch: { title: "No hikes match", message: "Try fewer words or another year.", showAll: "Show all hikes" },
};
