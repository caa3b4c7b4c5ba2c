export const recording = {
  actions: {
    record: "Starten",
    pause: "Pause",
    resume: "Weiter",
    finish: "Beenden",
    discard: "Aufzeichnung verwerfen",
    takePhoto_zero: "Foto aufnehmen",
    takePhoto: "Foto aufnehmen, bisher {{count}}",
    showProfile: "Höhenprofil einblenden",
    hideProfile: "Höhenprofil ausblenden",
    showWeather: "Wetterwarnung anzeigen",
    openMap: "Öffnet die Karte",
  },
  status: { recording: "Tour läuft", paused: "Pausiert" },
  time: "Zeit",
  progress: {
    label: "Fortschritt auf der Route",
    completed: "{{percent}} geschafft",
    remaining: "noch {{distance}} · {{duration}}",
  },
  names: { morning: "Tour am Morgen", afternoon: "Tour am Nachmittag", evening: "Tour am Abend" },
  service: { title: "Deine Tour wird aufgezeichnet", body: "Cairnbook zeichnet auch bei gesperrtem Bildschirm auf." },
  start: {
    title: "Tour aufzeichnen",
    routeHint: "Folge einer Route, um deinen Fortschritt zu sehen und gewarnt zu werden, wenn du sie verlässt.",
    free: "Ohne Route aufzeichnen",
    failed: "Aufzeichnung nicht gestartet",
  },
  disclosure: {
    title: "Im Hintergrund aufzeichnen",
    message:
      "Cairnbook nutzt deinen Standort, um deinen Track aufzuzeichnen und dich zu warnen, auch wenn die App geschlossen ist oder nicht verwendet wird. Das geschieht nur während einer Aufzeichnung. Dein Track bleibt auf diesem Telefon oder in deiner eigenen Cloud; für Wetterwarnungen wird deine Position auf etwa 1 km gerundet übermittelt.",
    hint: "Wähle im nächsten Schritt „Immer“ oder „Immer zulassen“.",
    accept: "Weiter",
    decline: "Nicht jetzt",
  },
  gapWarning: {
    message:
      "Der Standort ist nur erlaubt, während du die App verwendest. Im Hintergrund bekommt der Track Lücken, und Warnungen erreichen dich vielleicht nicht. Wähle in den Einstellungen „Immer“, um das zu verhindern.",
    accept: "Trotzdem aufzeichnen",
  },
  switchRoute: {
    title: "Du zeichnest bereits auf",
    message: "Ab hier dieser Route folgen? Dein bisheriger Track bleibt erhalten.",
    confirm: "Route folgen",
  },
  recovery: {
    title: "Aufzeichnung unterbrochen",
    message: "Cairnbook wurde beendet oder das Telefon war aus ({{time}}). Dein Track ist gesichert.",
  },
  discard: {
    title: "Aufzeichnung verwerfen?",
    message: "Der Track und die unterwegs aufgenommenen Fotos werden gelöscht. Das lässt sich nicht rückgängig machen.",
  },
  empty: {
    title: "Noch keine Position erfasst",
    message:
      "Ohne brauchbares GPS-Signal gibt es keinen Track zum Speichern. Zeichne unter freiem Himmel weiter auf oder verwirf die Aufzeichnung samt Fotos.",
  },
  alerts: {
    dismiss: "OK",
    noAccess: "Es wird nichts aufgezeichnet. Dein bisheriger Track ist gesichert.",
    offRoute: { title: "Route verlassen", message: "Die Route liegt {{distance}} {{direction}}." },
    noSignal: {
      title: "Kein GPS-Signal seit {{time}}",
      message: "Sobald es zurück ist, geht die Aufzeichnung weiter.",
    },
    searching: { title: "GPS wird gesucht…", message: "Unter freiem Himmel geht es am schnellsten." },
    trackingFailed: {
      title: "GPS nicht gestartet",
      message: "Es wird nichts aufgezeichnet. Dein bisheriger Track ist gesichert.",
    },
    writeFailed: {
      title: "Dein Track wird nicht gespeichert",
      message: "Gib Speicherplatz frei und beende Cairnbook nicht. Der fehlende Teil wird dann nachgetragen.",
    },
    whileUsing: {
      title: "Dein Track kann Lücken haben",
      message: "Der Standort ist nur erlaubt, während du die App verwendest.",
    },
    notificationsOff: { title: "Mitteilungen sind aus", message: "Warnungen erscheinen nur in der App." },
    restarted: {
      title: "Die Aufzeichnung läuft wieder",
      message: "Sie war eine Weile unterbrochen. Öffne Cairnbook, falls deine Tour zu Ende ist.",
    },
    watchdog: {
      title: "Seit {{minutes}} Minuten keine Position",
      message: "Öffne Cairnbook und prüfe, ob deine Tour noch aufgezeichnet wird.",
    },
  },
  directions: {
    N: "nördlich",
    NE: "nordöstlich",
    E: "östlich",
    SE: "südöstlich",
    S: "südlich",
    SW: "südwestlich",
    W: "westlich",
    NW: "nordwestlich",
  },
  weather: {
    title: "Wetterwarnung",
    explanation:
      "Vorhersage für die nächsten sechs Stunden rund um deinen Standort. In den Bergen kann das Wetter früher umschlagen.",
    thunderstorm: "Gewitter ab {{time}}",
    wind: "Böen bis {{speed}} ab {{time}}",
    precipitation: "Starker Regen oder Schnee ab {{time}}",
    advice: {
      thunderstorm: "Verlasse Gipfel und Grate rechtzeitig.",
      wind: "Meide ausgesetzte Stellen und achte auf herabfallende Äste.",
      precipitation: "Wege werden rutschig, und Bäche können schnell anschwellen.",
    },
    updated: "Aktualisiert um {{time}}",
    outdated: "Wetter seit {{time}} nicht aktualisiert",
    neverUpdated: "Wetter seit dem Start nicht aktualisiert",
    outdatedMessage: "Behalte den Himmel im Blick.",
  },
  settings: {
    title: "Warnungen unterwegs",
    weather: "Wetterwarnungen",
    weatherDescription: "Gewitter, starke Böen und Starkregen",
    offRoute: "Abweichung von der Route",
    offRouteDescription: "Wenn du deine Route verlässt",
    threshold: "Abstand zur Route",
    allow: "Erlauben",
  },
};
