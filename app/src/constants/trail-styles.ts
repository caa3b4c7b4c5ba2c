import type { Grade } from "@/types/api";

import { TRAIL_COLORS } from "./map-colors";

type TrailClass = Grade | "ungraded" | "viaFerrata" | "closed";

interface TrailStyle {
  color: string;
  /** Alternating dash and gap lengths, in line widths. A line without them is solid. */
  dashes?: number[];
}

/** Dashes get shorter as the grade rises, so that grades also differ without their colours. */
export const TRAIL_STYLES: Record<TrailClass, TrailStyle> = {
  T1: { color: TRAIL_COLORS.hiking },
  T2: { color: TRAIL_COLORS.mountain, dashes: [6, 1.2] },
  T3: { color: TRAIL_COLORS.mountain, dashes: [2.6, 1.4] },
  T4: { color: TRAIL_COLORS.alpine, dashes: [2, 1.2] },
  T5: { color: TRAIL_COLORS.alpine, dashes: [1, 1] },
  T6: { color: TRAIL_COLORS.alpine, dashes: [1, 2.2] },
  ungraded: { color: TRAIL_COLORS.ungraded, dashes: [3.5, 2] },
  viaFerrata: { color: TRAIL_COLORS.viaFerrata, dashes: [3, 1, 1, 1] },
  closed: { color: TRAIL_COLORS.closed, dashes: [1, 2] },
};
