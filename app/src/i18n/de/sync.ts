import type { sync as en } from "@/i18n/en/sync";

export const sync: typeof en = {
  title: "Synchronisierung",
  switch: {
    title: "Mit deiner Cloud abgleichen",
    on: "Touren, Fotos und Routen",
    off: "Aus. Deine Touren bleiben hier.",
  },
  signedInAs: "Angemeldet als {{username}}",
  signIn: "Anmelden",
  syncNow: "Jetzt abgleichen",
  status: {
    idle: "Alles aktuell",
    incomplete: "Fast alles aktuell",
    syncing: "Abgleich läuft …",
    error: "Abgleich fehlgeschlagen",
  },
  lastSynced: "Zuletzt am {{time}}",
  neverSynced: "Noch nie abgeglichen",
  progress: {
    upload: "Touren und Fotos hochladen: {{position}} von {{total}}",
    download: "Touren und Fotos herunterladen: {{position}} von {{total}}",
  },
  waitingRecords_one:
    "{{count}} Tour oder Foto ist in deiner Cloud unvollständig. Öffne Cairnbook auf einem Telefon, das die Daten hat.",
  waitingRecords_other:
    "{{count}} Touren oder Fotos sind in deiner Cloud unvollständig. Öffne Cairnbook auf einem Telefon, das die Daten hat.",
  damagedFiles_one:
    "{{count}} unfertige oder beschädigte Datei in deiner Cloud wurde übersprungen. Deine Telefone ersetzen sie beim Abgleich.",
  damagedFiles_other:
    "{{count}} unfertige oder beschädigte Dateien in deiner Cloud wurden übersprungen. Deine Telefone ersetzen sie beim Abgleich.",
  setup: {
    title: "Synchronisierung einrichten",
    headline: "Deine Touren, deine Cloud",
    introduction: "Halte deine Telefone über Nextcloud oder einen anderen WebDAV-Speicher auf demselben Stand.",
    serverUrl: "Serveradresse",
    serverUrlPlaceholder: "cloud.example.org",
    serverUrlHint: "Die Adresse deiner Nextcloud oder die WebDAV-Adresse deines Anbieters.",
    serverUrlRequired: "Gib die Adresse deines Servers ein",
    serverUrlInvalid: "Gib eine Adresse wie cloud.example.org ein",
    httpsRequired: "Verwende eine Adresse mit https://, damit dein Passwort geheim bleibt",
    username: "Benutzername",
    usernameRequired: "Gib deinen Benutzernamen ein",
    password: "App-Passwort",
    passwordHint: "In Nextcloud erstellst du eines unter Einstellungen › Sicherheit.",
    passwordRequired: "Gib dein App-Passwort ein",
    showPassword: "Passwort anzeigen",
    hidePassword: "Passwort verbergen",
    privacy:
      "Deine Daten gehen direkt in den Ordner „Cairnbook“ in deiner Cloud. Das Passwort liegt im geschützten Speicher dieses Telefons.",
    test: "Testen",
    connect: "Verbinden",
    passed: { title: "Die Verbindung funktioniert", message: "Cairnbook kann sich anmelden und Dateien speichern." },
    discard: { title: "Angaben verwerfen?", message: "Sie werden erst beim Verbinden gespeichert." },
    remove: {
      button: "Abmelden",
      title: "Von deiner Cloud abmelden?",
      message:
        "Der Abgleich endet und dieses Telefon vergisst das Passwort. Deine Touren bleiben auf dem Telefon und in deiner Cloud.",
      confirm: "Abmelden",
    },
  },
  errors: {
    unreachable: {
      title: "Server nicht erreichbar",
      message: "Prüfe deine Verbindung und die Adresse. Der Server braucht ein gültiges Zertifikat.",
    },
    wrongUrl: {
      title: "Kein Cloud-Speicher unter dieser Adresse",
      message: "Die WebDAV-Adresse findest du in den Einstellungen deines Anbieters.",
    },
    redirected: {
      title: "Diese Adresse leitet weiter",
      message: "Gib die Zieladresse ein, damit dein Passwort nirgendwo sonst landet.",
    },
    wrongPassword: {
      title: "Benutzername oder Passwort falsch",
      message: "Mit Zwei-Faktor-Anmeldung funktioniert nur ein App-Passwort.",
    },
    forbidden: {
      title: "Keine Berechtigung",
      message: "Dieses Konto darf dort keine Dateien speichern. Prüfe seine Zugriffsrechte.",
    },
    storageFull: {
      title: "Dein Cloud-Speicher ist voll",
      message: "Schaffe Platz in deiner Cloud und versuche es erneut.",
    },
    serverError: {
      title: "Der Server hat ein Problem",
      message: "Er ist vielleicht ausgelastet oder wird gewartet. Versuche es später erneut.",
    },
    newerFormat: {
      title: "Aktualisiere Cairnbook",
      message: "Ein anderes Telefon verwendet eine neuere Version. Aktualisiere auch dieses.",
    },
    missingAccount: {
      title: "Melde dich erneut an",
      message: "Dein Cloud-Passwort zieht nicht auf ein neues Telefon um. Deine Touren sind noch da.",
    },
    localFailure: {
      title: "Speichern auf diesem Telefon fehlgeschlagen",
      message: "Prüfe den freien Speicher des Telefons und versuche es erneut.",
    },
  },
};
