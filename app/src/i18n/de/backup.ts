import type { backup as en } from "@/i18n/en/backup";

export const backup: typeof en = {
  create: {
    title: "Backup erstellen",
    description: "Alle Touren, Fotos und Routen in einer Datei",
    progress: "Backup wird erstellt",
    failed: "Das Backup konnte nicht erstellt werden. Prüfe den freien Speicher und versuche es erneut.",
    incomplete_one: "{{count}} Track oder Foto fehlt auf diesem Telefon und damit im Backup.",
    incomplete_other: "{{count}} Tracks oder Fotos fehlen auf diesem Telefon und damit im Backup.",
  },
  restore: {
    title: "Backup einspielen",
    description: "Mit den Daten dieses Telefons zusammenführen",
    opening: "Backup wird geprüft",
    question: "Backup einspielen?",
    createdAt: "Erstellt am {{time}}",
    explanation:
      "Es wird mit den Daten auf diesem Telefon zusammengeführt. Bei Unterschieden gilt die spätere Änderung oder Löschung.",
    confirm: "Einspielen",
    merging: "Backup wird eingespielt",
    cancelled: "Abgebrochen. Was schon eingespielt wurde, bleibt erhalten.",
  },
  summary: {
    title: "Backup eingespielt",
    restored: "Wiederhergestellt",
    unchanged: "Schon auf diesem Telefon",
    keptEdit: "Übersprungen: seither geändert",
    keptDeletion: "Übersprungen: seither gelöscht",
    deleted: "Gelöscht, wie im Backup",
    damaged: "Übersprungen: beschädigt",
    empty: "Dieses Backup enthält keine Touren oder Routen.",
    undelete: "Gelöschtes zurückholen",
  },
  count: {
    hike_one: "{{number}} Tour",
    hike_other: "{{number}} Touren",
    photo_one: "{{number}} Foto",
    photo_other: "{{number}} Fotos",
    route_one: "{{number}} Route",
    route_other: "{{number}} Routen",
    collection_one: "{{number}} Sammlung",
    collection_other: "{{number}} Sammlungen",
    summit_one: "{{number}} Gipfelnotiz",
    summit_other: "{{number}} Gipfelnotizen",
  },
  errors: {
    notBackup: {
      title: "Kein lesbares Backup",
      message:
        "Diese Datei ist kein Cairnbook-Backup oder wurde nicht vollständig kopiert. GPX-Dateien importierst du im Archiv.",
    },
    damagedBackup: {
      title: "Das Backup ist beschädigt",
      message: "Es wurde nichts geändert. Versuche eine andere Kopie der Datei.",
    },
    newerFormat: {
      title: "Aktualisiere Cairnbook",
      message: "Dieses Backup stammt aus einer neueren Version. Es wurde nichts geändert.",
    },
    noSpace: {
      title: "Zu wenig Speicher",
      message: "Es wurde nichts geändert. Schaffe Platz auf diesem Telefon und versuche es erneut.",
    },
    localFailure: {
      title: "Einspielen fehlgeschlagen",
      message: "Prüfe den freien Speicher und versuche es erneut. Was schon eingespielt wurde, bleibt erhalten.",
    },
  },
};
