export const location = {
  denied: {
    title: "Standortzugriff ist aus",
    mapMessage: "Erlaube Cairnbook in den Einstellungen den Standortzugriff, um dich auf der Karte zu sehen.",
    recordingMessage:
      "Cairnbook braucht deinen Standort, um eine Tour aufzuzeichnen. Erlaube den Zugriff in den Einstellungen und starte dann erneut.",
  },
  servicesOff: {
    title: "Ortungsdienste sind aus",
    mapMessage: "Schalte in den Einstellungen die Ortungsdienste ein, um dich auf der Karte zu sehen.",
    recordingMessage:
      "Das GPS deines Telefons ist ausgeschaltet. Schalte die Ortungsdienste in den Einstellungen ein und starte dann erneut.",
  },
  approximate: {
    title: "Genauer Standort ist aus",
    recordingMessage:
      "Der ungefähre Standort kann Kilometer danebenliegen und reicht für einen Track nicht aus. Schalte den genauen Standort in den Einstellungen ein und starte dann erneut.",
  },
  noPosition: "Noch keine Position. Versuche es unter freiem Himmel erneut.",
};
