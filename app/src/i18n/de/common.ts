import type { common as en } from "@/i18n/en/common";

export const common: typeof en = {
  tabs: { map: "Karte", plan: "Planen", archive: "Archiv", summits: "Gipfel", settings: "Optionen" },
  actions: {
    back: "Zurück",
    cancel: "Abbrechen",
    clearSearch: "Suche leeren",
    close: "Schließen",
    delete: "Löschen",
    details: "Details",
    discard: "Verwerfen",
    done: "Fertig",
    edit: "Bearbeiten",
    exportGpx: "GPX exportieren",
    more: "Weitere Aktionen",
    openSettings: "Einstellungen öffnen",
    rename: "Umbenennen",
    retry: "Wiederholen",
    save: "Speichern",
  },
  stats: { distance: "Distanz", ascent: "Aufstieg", descent: "Abstieg", duration: "Dauer" },
  form: {
    name: "Name",
    nameRequired: "Gib einen Namen ein",
    nameTooLong: "Verwende höchstens {{count}} Zeichen",
  },
  status: {
    loading: "Wird geladen",
    offline: "Offline – du siehst gespeicherte Daten",
    errorTitle: "Etwas ist schiefgelaufen",
    loadFailed: "Die Daten konnten nicht vom Telefon gelesen werden. Es wurde nichts verändert.",
    screenFailed:
      "Diese Ansicht lässt sich nicht anzeigen. Deine Touren und eine laufende Aufzeichnung sind nicht betroffen.",
    startFailed: "Cairnbook konnte seine Daten nicht öffnen. Gib Speicherplatz frei und versuche es erneut.",
    browserFailed: "Die Seite ließ sich nicht öffnen. Prüfe, ob ein Browser installiert ist.",
    saveFailed: "Speichern fehlgeschlagen. Prüfe den freien Speicherplatz und versuche es erneut.",
  },
  profile: {
    title: "Höhenprofil",
    description: "Höhenprofil, von {{min}} bis {{max}} auf {{distance}}",
    missing: "Keine Höhendaten",
  },
  safety: {
    title: "Bevor du aufbrichst",
    text: "Cairnbook ersetzt weder eine sorgfältige Planung noch deine eigene Einschätzung von Wetter, Gelände und Können. Prüfe Route und Verhältnisse vor dem Start.",
  },
  grade: {
    title: "Wanderskala",
    label: "Schwierigkeit {{grade}}, {{name}}",
    assumed: "{{grade}} vermutet",
    assumedLabel: "Schwierigkeit {{grade}} vermutet",
    hint: "Erklärt die Schwierigkeitsgrade",
    explanation:
      "Eine Route hat den Grad ihres schwierigsten Abschnitts. Wege ohne Angabe zählen als T2 und können schwieriger sein.",
    T1: { name: "Wandern", description: "Gut erkennbarer, einfacher Weg mit geringer Sturzgefahr." },
    T2: { name: "Bergwandern", description: "Durchgehender Weg, teils steil. Du brauchst einen sicheren Tritt." },
    T3: {
      name: "Anspruchsvolles Bergwandern",
      description: "Ausgesetzte Stellen und Geröll. Manchmal helfen die Hände beim Gleichgewicht.",
    },
    T4: { name: "Alpinwandern", description: "Oft ohne Weg. Leichtes Kraxeln und echte Absturzgefahr." },
    T5: {
      name: "Anspruchsvolles Alpinwandern",
      description: "Weglos und ausgesetzt, mit Kletterstellen und steilem Firn.",
    },
    T6: {
      name: "Schwieriges Alpinwandern",
      description: "Sehr ausgesetztes, unmarkiertes Klettergelände für Erfahrene.",
    },
  },
};
