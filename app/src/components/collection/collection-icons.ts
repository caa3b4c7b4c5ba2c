import type { IconName } from "@/components/display/icon";
import type { Collection } from "@/types/records";

export const COLLECTION_ICONS: Record<Collection["kind"], IconName> = {
  multiDay: "tent",
  trip: "bag-suitcase-outline",
  longTrail: "map-marker-path",
  other: "bookmark-multiple-outline",
};
