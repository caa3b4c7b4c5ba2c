import type { hike as en } from "@/i18n/en/hike";

export const hike: typeof en = {
  detailTitle: "Tour",
  reviewTitle: "Rückblick",
  savedToArchive: "Im Archiv gespeichert",
  stats: { movingTime: "Gehzeit", totalTime: "Dauer", maxElevation: "Max. Höhe" },
  rename: "Tour umbenennen",
  notes: { title: "Notizen", placeholder: "Wetter, Begleitung, Tipps fürs nächste Mal …" },
  planAgain: "Noch einmal planen",
  delete: {
    action: "Tour löschen",
    title: "Diese Tour löschen?",
    message:
      "„{{name}}“ wird samt Track, Notizen, Fotos und Besteigungen gelöscht. Das lässt sich nicht rückgängig machen.",
    done: "Tour gelöscht",
  },
  missing: "Diese Tour wurde gelöscht",
};
