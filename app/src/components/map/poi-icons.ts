import type { IconName } from "@/components/display/icon";
import type { PoiKind } from "@/types/api";

export const POI_ICONS: Record<PoiKind, IconName> = {
  peak: "image-filter-hdr",
  saddle: "approximately-equal",
  hut: "home",
  shelter: "home-roof",
  water: "water",
  viewpoint: "binoculars",
  parking: "parking",
  transit_stop: "bus",
};
