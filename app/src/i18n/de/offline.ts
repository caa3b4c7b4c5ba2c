import type { offline as en } from "@/i18n/en/offline";

export const offline: typeof en = {
  title: "Offline-Gebiete",
  summary_one: "1 Gebiet · {{size}}",
  summary_other: "{{count}} Gebiete · {{size}}",
  noAreasSummary: "Karten für Touren ohne Empfang herunterladen",
  emptyTitle: "Noch keine Offline-Gebiete",
  emptyMessage:
    "Lade zu Hause ein Gebiet herunter. Karte, Einschränkungen, Gipfel und Routenplanung brauchen dann keinen Empfang.",
  addArea: "Gebiet herunterladen",
  unnamedArea: "Kartenausschnitt",
  areaAround: "Umgebung {{name}}",
  update: "Aktualisieren",
  discardUpdate: "Aktualisierung verwerfen",
  deleteTitle: "Dieses Gebiet löschen?",
  deleteMessage: "„{{name}}“ ist dann nicht mehr offline verfügbar. Deine Routen und Touren bleiben erhalten.",
  staleMessage: "Älter als {{days}} Tage. Es funktioniert weiter, aber Wege und Einschränkungen können veraltet sein.",
  uncheckedMessage: "Eine Quelle war nicht erreichbar. Cairnbook versucht es erneut, solange du online bist.",
  checkingMessage: "Wird erneut geprüft …",
  peakDataAge: "Gipfeldaten vom {{date}}",
  status: {
    queued: "Wartet",
    downloading: "Wird geladen",
    ready: "Bereit",
    incomplete: "Unvollständig",
    failed: "Fehlgeschlagen",
    stale: "Veraltet",
  },
  stats: {
    estimate: "Größe ca.",
    size: "Größe",
    extent: "Gebiet",
    date: "Geladen am",
    used: "Belegt",
    count: "Gebiete",
    free: "Noch frei",
  },
  download: {
    title: "Offline speichern",
    visibleArea: "Dieses Gebiet herunterladen",
    estimating: "Größe wird geschätzt …",
    start: "Herunterladen",
    contents: "Enthält Karte, Relief, Hangneigung, interessante Orte, Einschränkungen und Routenplanung.",
  },
  picker: { title: "Gebiet wählen", hint: "Verschiebe und zoome die Karte", tooLarge: "Zu groß. Zoome hinein." },
  progress: {
    downloading: "Wird gespeichert …",
    updating: "Wird aktualisiert …",
    waitingInQueue: "Startet nach dem laufenden Download",
    waitingForConnection: "Geht weiter, sobald du online bist",
  },
  refusal: {
    tooLarge: {
      title: "Dieses Gebiet ist zu groß",
      message:
        "Ein Download darf so groß sein wie {{side}}\u00A0×\u00A0{{side}}. Zoome in die Karte und lade es in Teilen.",
    },
    storage: {
      title: "Nicht genug Speicher",
      message: "Gib Speicher frei oder wähle ein kleineres Gebiet. Cairnbook hält {{reserve}} für Aufzeichnungen frei.",
    },
    coverage: { title: "Keine Karte für dieses Gebiet", message: "Der Server hat hier keine Kartendaten." },
    connection: { title: "Der Download braucht eine Verbindung", message: "Versuche es mit Empfang oder WLAN erneut." },
    server: { title: "Der Server hat ein Problem", message: "Versuche es in ein paar Minuten erneut." },
  },
  failure: {
    storage: { title: "Der Speicher ist voll", message: "Gib Speicher frei und versuche es dann erneut." },
    coverage: { title: "Keine Karte für dieses Gebiet", message: "Der Server hat hier keine Kartendaten mehr." },
    connection: { title: "Die Verbindung ist abgebrochen", message: "Der Download geht an derselben Stelle weiter." },
    server: { title: "Der Server hat ein Problem", message: "Versuche es in ein paar Minuten erneut." },
    oldDataKept: "Die Aktualisierung wurde nicht fertig. Dein früherer Download funktioniert weiter.",
  },
  route: { badge: "Offline", available: "Offline verfügbar", failed: "Download fehlgeschlagen" },
  map: {
    outsideTitle: "Dieses Gebiet ist nicht geladen",
    outsideMessage: "Karte und Einschränkungen können fehlen.",
  },
};
