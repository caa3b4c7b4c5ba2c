import type { gpx as en } from "@/i18n/en/gpx";

export const gpx: typeof en = {
  title: "Import",
  unnamedFile: "Geteilte Datei",
  count: {
    hikes_one: "{{number}} Tour",
    hikes_other: "{{number}} Touren",
    routes_one: "{{number}} Route",
    routes_other: "{{number}} Routen",
    both: "{{hikes}} und {{routes}}",
  },
  progress: {
    reading: { title: "Tracks werden gelesen", message: "Gespeichert wird erst, wenn du die Vorschau gesehen hast." },
    saving: {
      title: "Tracks werden gespeichert",
      message: "Wenn du abbrichst, bleiben die bisher gespeicherten Dateien erhalten.",
    },
  },
  target: {
    label: "Speichern als",
    hike: "Gemachte Tour",
    route: "Geplante Route",
    save: { hike: "Als gemachte Tour speichern", route: "Als geplante Route speichern" },
  },
  preview: {
    title: "Track-Vorschau",
    saveDuplicate: "Ein zweites Mal speichern",
    date: "Datum",
    dateMissing: "Fehlt in der Datei",
    setDate: "Festlegen",
    dateRequired: "Lege fest, wann du diese Tour gemacht hast",
    splitRoute: "Dieser Track hat große Lücken und wird deshalb zu {{count}} einzelnen Routen.",
  },
  summits: {
    title: "Gipfel",
    searching: "Gipfel werden gesucht …",
    none: "Dieser Track erreicht keinen bekannten Gipfel.",
    unchecked: "Gipfel noch nicht geprüft. Bei einer gespeicherten Tour werden sie gesucht, sobald du online bist.",
    suggested: "Zu bestätigen",
  },
  duplicate: {
    badge: "Doppelt",
    archive: "Schon in deinem Archiv",
    import: "Zweimal in diesem Import",
    message: "„{{name}}“ hat dieselben Punkte und Zeiten.",
  },
  repairs: {
    badge: "Bereinigt",
    title: "Dieser Track wurde bereinigt",
    droppedPoint_one: "{{number}} Punkt mit unmöglicher Position wurde weggelassen.",
    droppedPoint_other: "{{number}} Punkte mit unmöglicher Position wurden weggelassen.",
    splitStep_one: "{{number}} Sprung von über {{distance}} zählt nicht mit.",
    splitStep_other: "{{number}} Sprünge von über {{distance}} zählen nicht mit.",
    ignoredTime_one: "{{number}} unlesbare oder unmögliche Zeitangabe wurde ignoriert.",
    ignoredTime_other: "{{number}} unlesbare oder unmögliche Zeitangaben wurden ignoriert.",
    ignoredElevation_one: "{{number}} unbrauchbare Höhenangabe wurde ignoriert.",
    ignoredElevation_other: "{{number}} unbrauchbare Höhenangaben wurden ignoriert.",
  },
  batch: {
    found_one: "{{number}} Track gefunden",
    found_other: "{{number}} Tracks gefunden",
    selected: "Gewählt",
    selectAll: "Alle wählen",
    selectNone: "Alle abwählen",
    select: "{{name}} importieren",
    noDate: "Ohne Datum",
    undatedHint:
      "Ein Track ohne Datum wird als geplante Route gespeichert. Öffne ihn, um ein Datum festzulegen und ihn als Tour zu speichern.",
    filter: {
      label: "Anzeigen",
      all: "Alle",
      duplicates_one: "{{number}} doppelt",
      duplicates_other: "{{number}} doppelt",
      undated: "{{number}} ohne Datum",
      failed: "{{number}} Fehler",
    },
    merge: "{{count}} Tracks zusammenführen",
    save: "{{summary}} speichern",
    saveNothing: "Wähle Tracks zum Speichern",
    allFailed: "Keine dieser Dateien ließ sich importieren",
  },
  saved: {
    completed: "{{summary}} gespeichert",
    cancelled: "Abgebrochen, {{summary}} gespeichert",
    failed: "{{summary}} gespeichert. Der Rest ließ sich nicht speichern: Prüfe den freien Speicherplatz.",
  },
  leave: {
    import: { title: "Import verwerfen?", message: "Die Tracks in dieser Vorschau sind noch nicht gespeichert." },
    edits: { title: "Änderungen verwerfen?", message: "Deine Änderungen an diesem Track gehen verloren." },
  },
  chooseAnother: "Andere Datei wählen",
  errors: {
    unreadable: {
      title: "Die Datei ist kein lesbares GPX",
      message: "Sie ist vielleicht unvollständig oder hat ein anderes Format. Exportiere sie erneut als GPX.",
    },
    empty: {
      title: "Die Datei ist leer",
      message: "Vielleicht ist der Download oder Export fehlgeschlagen. Hole sie noch einmal.",
    },
    tooLarge: {
      title: "Die Datei ist größer als 20 MB",
      message: "Exportiere ihre Tracks einzeln oder mit weniger Punkten.",
    },
    waypointsOnly: {
      title: "Die Datei enthält nur Wegpunkte",
      message: "Exportiere den Track oder die Route aus der App, von der sie stammt.",
    },
    noTrack: {
      title: "Die Datei enthält weder Track noch Route",
      message: "Es ist eine GPX-Datei, aber ohne Punkte.",
    },
    noValidPoints: {
      title: "Die Datei enthält keine gültigen Positionen",
      message: "Ihre Koordinaten fehlen, sind unmöglich oder nicht wie 47.1234 geschrieben.",
    },
    otherFormat: {
      title: "Die Datei ist nicht im GPX-Format",
      message: "Wandle sie zuerst um oder entpacke sie, und importiere dann das GPX.",
    },
    noGpxInZip: {
      title: "Das Zip enthält keine GPX-Dateien",
      message: "Gelesen werden nur Dateien, die auf .gpx oder .gpx.gz enden.",
    },
    damagedZip: {
      title: "Das Zip ließ sich nicht entpacken",
      message: "Es ist vielleicht unvollständig oder durch ein Passwort geschützt.",
    },
    zipTooLarge: {
      title: "Das Zip enthält mehr als 2 GB an GPX-Dateien",
      message: "Teile es auf, etwa nach Jahren, und importiere die Teile.",
    },
    noSpace: {
      title: "Zu wenig Speicherplatz zum Entpacken",
      message: "Gib Speicherplatz frei und versuche es erneut.",
    },
    readFailed: {
      title: "Die Datei ließ sich nicht öffnen",
      message: "Prüfe, ob sie auf dieses Telefon geladen ist und ob Speicherplatz frei ist.",
    },
  },
  export: {
    panelTitle: "Deine Daten",
    all: "Alle exportieren",
    description: "{{summary}} als Zip mit GPX-Dateien",
    nothing: "Noch keine Touren zum Exportieren",
    progress: "Touren werden exportiert",
    failed: "Export fehlgeschlagen. Prüfe den freien Speicherplatz und versuche es erneut.",
  },
};
