import type { ReactElement } from "react";

import { Panel } from "@/components/layout/panel";
import { SCREEN_PADDING, SIZE, SPACING } from "@/constants/dimensions";

import { Skeleton } from "./skeleton";
import { SkeletonBlock } from "./skeleton-block";

/** Stands in for a screen with a map header, figures and a chart. */
export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton style={SCREEN_PADDING}>
      <SkeletonBlock height={SIZE.mapHeader} />
      <Panel>
        <SkeletonBlock width="65%" height={SPACING.xl} />
        <SkeletonBlock height={SIZE.touchTarget} />
      </Panel>
      <Panel>
        <SkeletonBlock height={SIZE.chart} />
      </Panel>
    </Skeleton>
  );
}
