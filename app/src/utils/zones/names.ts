import type { TFunction } from "i18next";

import type { RestrictionZone } from "@/types/api";

/** An unnamed zone is listed by its type. */
export function joinZoneNames(zones: RestrictionZone[], t: TFunction): string {
  return zones.map((zone) => zone.name ?? t(`zones.types.${zone.type}`)).join(" · ");
}
