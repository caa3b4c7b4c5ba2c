import { scaleLinear } from "d3-scale";
import { memo, type ReactElement } from "react";
import { G, Line } from "react-native-svg";

import { ChartLabel } from "@/components/display/chart-label";
import { SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useFormatter } from "@/hooks/settings/useFormatter";

import type { ProfileScales } from "./profile-scales";

interface Props {
  scales: ProfileScales;
}

const DISTANCE_TICK_COUNT = 3.5;
const ELEVATION_TICK_COUNT = 3;

export const ProfileAxes = memo(function ProfileAxes({ scales: { x, y } }: Props): ReactElement {
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  // Ticks fall on round numbers of the displayed unit, not of metres.
  const distanceScale = scaleLinear(
    x.domain().map((distanceM) => formatter.convertDistance(distanceM).value),
    x.range(),
  );
  const elevationScale = scaleLinear(
    y.domain().map((eleM) => formatter.convertElevation(eleM).value),
    y.range(),
  );
  const distanceTicks = distanceScale.ticks(DISTANCE_TICK_COUNT).slice(1);
  const distanceDecimals = Math.max(0, -Math.floor(Math.log10(distanceTicks[0])));
  const [left, right] = x.range();
  const [bottom] = y.range();

  return (
    <G>
      {elevationScale.ticks(ELEVATION_TICK_COUNT).map((tick) => (
        <G key={tick}>
          <Line
            x1={left}
            x2={right}
            y1={elevationScale(tick)}
            y2={elevationScale(tick)}
            stroke={colors.outlineVariant}
          />
          <ChartLabel x={left - SPACING.xs} y={elevationScale(tick) + SPACING.xs} anchor="end">
            {`${formatter.formatNumber(tick)} ${formatter.convertElevation(0).unit}`}
          </ChartLabel>
        </G>
      ))}
      {distanceTicks.map((tick) => (
        <G key={tick}>
          <Line
            x1={distanceScale(tick)}
            x2={distanceScale(tick)}
            y1={bottom}
            y2={bottom + SPACING.xs}
            stroke={colors.outline}
          />
          <ChartLabel x={Math.min(distanceScale(tick), right - SPACING.md)} y={bottom + SPACING.lg} anchor="middle">
            {`${formatter.formatNumber(tick, distanceDecimals)} ${formatter.convertDistance(0).unit}`}
          </ChartLabel>
        </G>
      ))}
      <Line x1={left} x2={right} y1={bottom} y2={bottom} stroke={colors.outline} />
    </G>
  );
});
