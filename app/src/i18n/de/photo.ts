import type { photo as en } from "@/i18n/en/photo";

export const photo: typeof en = {
  title: "Fotos",
  add: "Fotos hinzufügen",
  take: "Foto aufnehmen",
  pick: "Aus der Galerie wählen",
  empty: "Deine Fotos erscheinen hier und am Aufnahmeort auf der Karte.",
  adding: "Foto {{number}} von {{total}} wird hinzugefügt …",
  addFailed_one: "Ein Foto ließ sich nicht hinzufügen. Vielleicht ist es beschädigt oder der Speicher voll.",
  addFailed_other:
    "{{count}} Fotos ließen sich nicht hinzufügen. Vielleicht sind sie beschädigt oder der Speicher ist voll.",
  openFailed: {
    camera: "Die Kamera ließ sich nicht öffnen. Versuche es erneut.",
    library: "Die Fotos ließen sich nicht laden. Für Fotos in der Cloud brauchst du eine Verbindung.",
  },
  cameraDenied: {
    title: "Kein Zugriff auf die Kamera",
    message:
      "Erlaube Cairnbook in den Einstellungen den Zugriff auf die Kamera. Fotos aus der Galerie kannst du trotzdem hinzufügen.",
  },
  position: "Foto {{number}} von {{total}}",
  untitled: "Foto ohne Bildunterschrift",
  previous: "Vorheriges Foto",
  next: "Nächstes Foto",
  caption: "Bildunterschrift",
  captionPlaceholder: "Bildunterschrift hinzufügen",
  showOnMap: "Auf der Karte zeigen",
  delete: {
    action: "Foto löschen",
    title: "Dieses Foto löschen?",
    message: "Es wird aus Cairnbook gelöscht. Stammt es aus deiner Galerie, bleibt das Original dort erhalten.",
  },
};
