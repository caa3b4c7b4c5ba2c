import type { archive as en } from "@/i18n/en/archive";

export const archive: typeof en = {
  hikes: "Touren",
  hikeCount_one: "{{count}} Tour",
  hikeCount_other: "{{count}} Touren",
  search: "Name, Notiz oder Gipfel suchen",
  year: "Jahr",
  allYears: "Alle Jahre",
  record: "Tour aufzeichnen",
  importGpx: "GPX importieren",
  empty: {
    title: "Noch keine Touren – zeichne eine auf oder importiere eine",
    message: "Hier findest du jede Tour mit Track, Fotos und Notizen.",
  },
  noMatch: {
    title: "Keine passende Tour",
    message: "Versuche es mit weniger Wörtern oder einem anderen Jahr.",
    showAll: "Alle Touren zeigen",
  },
};
