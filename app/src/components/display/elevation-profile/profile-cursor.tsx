import type { ReactElement } from "react";
import { Circle, G, Line } from "react-native-svg";

import { ChartLabel } from "@/components/display/chart-label";
import { SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { ProfileSample } from "@/utils/track/profile";

import { selectTextAnchor, type ProfileScales } from "./profile-scales";

interface Props {
  sample: ProfileSample;
  scales: ProfileScales;
  color: string;
  hasLabel?: boolean;
}

const DOT_RADIUS = 6;
const DOT_STROKE_WIDTH = 2;

export function ProfileCursor({ sample, scales, color, hasLabel = false }: Props): ReactElement {
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const x = scales.x(sample.distanceM);
  const [bottom, top] = scales.y.range();
  const labelParts = [
    formatter.formatDistance(sample.distanceM).text,
    formatter.formatElevation(sample.eleM).text,
    formatter.formatPercent(sample.gradient),
  ];
  return (
    <G>
      <Line x1={x} x2={x} y1={top} y2={bottom} stroke={color} />
      <Circle
        cx={x}
        cy={scales.y(sample.eleM)}
        r={DOT_RADIUS}
        fill={color}
        stroke={colors.surface}
        strokeWidth={DOT_STROKE_WIDTH}
      />
      {hasLabel && (
        <ChartLabel x={x} y={top - SPACING.md} anchor={selectTextAnchor(scales, sample.distanceM)} color="onSurface">
          {labelParts.join(" · ")}
        </ChartLabel>
      )}
    </G>
  );
}
