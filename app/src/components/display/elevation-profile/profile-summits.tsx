import { memo, type ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { ChartLabel } from "@/components/display/chart-label";
import { SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import type { LatLon } from "@/types/geo";
import { findSampleNear, type Profile } from "@/utils/track/profile";

import { selectTextAnchor, type ProfileScales } from "./profile-scales";

export type ProfileSummit = LatLon & { name: string | null };

interface Props {
  profile: Profile;
  scales: ProfileScales;
  summits: ProfileSummit[];
}

/** A triangle that stands just above the path's current point. */
const TRIANGLE_PATH = "m-5 -4h10l-5 -8z";

/** Marks every summit, and names the highest: more names would overlap on a phone. */
export const ProfileSummits = memo(function ProfileSummits({ profile, scales, summits }: Props): ReactElement {
  const { colors } = useAppTheme();
  const marks = summits
    .map((summit) => ({ ...findSampleNear(profile, summit), name: summit.name }))
    .sort((first, second) => second.eleM - first.eleM);
  const highest = marks.at(0);
  return (
    <G>
      <Path
        d={marks.map((mark) => `M${scales.x(mark.distanceM)} ${scales.y(mark.eleM)}${TRIANGLE_PATH}`).join("")}
        fill={colors.tertiary}
      />
      {highest?.name ? (
        <ChartLabel
          x={scales.x(highest.distanceM)}
          y={scales.y(highest.eleM) - SPACING.lg}
          anchor={selectTextAnchor(scales, highest.distanceM)}
          color="onSurface"
        >
          {highest.name}
        </ChartLabel>
      ) : null}
    </G>
  );
});
