import type { community as en } from "@/i18n/en/community";

export const community: typeof en = {
  title: "Tourenberichte",
  searchLabel: "Gipfel, Hütte oder Region suchen",
  introTitle: "Sieh, wo andere waren",
  introMessage: "Durchsuche die Berichte auf camptocamp.org. Aus einem Bericht mit Track wird deine nächste Route.",
  emptyTitle: "Keine Berichte zu „{{searchText}}“",
  emptyMessage: "Prüfe die Schreibweise oder versuche es mit einem Gipfel oder Tal in der Nähe.",
  resultCount_one: "{{count}} Bericht",
  resultCount_other: "{{count}} Berichte",
  author: "von {{author}}",
  readReport: "Öffnet den Bericht im Browser",
  useAsRoute: "Als Route verwenden",
  downloadFailed: "Der Track ließ sich nicht laden. Prüfe die Verbindung und versuche es erneut.",
  trackMissing: "Dieser Bericht hat keinen Track mehr.",
  failure: {
    offline: {
      title: "Die Suche braucht eine Verbindung",
      message: "Berichte werden nicht auf dem Telefon gespeichert. Versuche es wieder, sobald du Empfang hast.",
    },
    unavailable: {
      title: "Berichte sind nicht verfügbar",
      message: "Die Community-Seite antwortet nicht. Versuche es in ein paar Minuten erneut.",
    },
  },
};
