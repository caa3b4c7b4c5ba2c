import type { collection as en } from "@/i18n/en/collection";

export const collection: typeof en = {
  listTitle: "Sammlungen",
  detailTitle: "Sammlung",
  purpose: "Fasse Touren zu einer Mehrtagestour, einer Reise oder einem Fernwanderweg zusammen.",
  empty: "Noch keine Sammlungen",
  create: "Neue Sammlung",
  edit: "Sammlung bearbeiten",
  choose: "Wählen",
  kind: "Art",
  kinds: { multiDay: "Mehrtagestour", trip: "Reise", longTrail: "Fernwanderweg", other: "Sonstiges" },
  day: "Tag {{number}}",
  stage: "Etappe {{number}}",
  summitAscents_one: "{{count}} Besteigung",
  summitAscents_other: "{{count}} Besteigungen",
  noHikes: "Diese Sammlung ist noch leer. Wähle Touren aus, um ihre Summen und die Karte zu sehen.",
  chooseHikes: "Touren wählen",
  chosenCount_one: "{{count}} Tour gewählt",
  chosenCount_other: "{{count}} Touren gewählt",
  delete: {
    action: "Sammlung löschen",
    title: "Diese Sammlung löschen?",
    message: "Die Touren bleiben in deinem Archiv.",
  },
  missing: "Diese Sammlung wurde gelöscht",
};
