import { memo, type ReactElement } from "react";
import { G, Rect } from "react-native-svg";

import { SIZE } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

import type { ProfileScales } from "./profile-scales";

export interface ProfileHighlight {
  startDistanceM: number;
  endDistanceM: number;
}

interface Props {
  scales: ProfileScales;
  highlights: ProfileHighlight[];
}

const BAND_OPACITY = 0.14;

/** A band over the chart's height for each highlight, with a solid mark on the distance axis. */
export const ProfileHighlights = memo(function ProfileHighlights({ scales, highlights }: Props): ReactElement {
  const { colors } = useAppTheme();
  const [bottom, top] = scales.y.range();
  return (
    <G fill={colors.error}>
      {highlights.map(({ startDistanceM, endDistanceM }, index) => {
        const x = scales.x(startDistanceM);
        const width = Math.max(SIZE.stripe, scales.x(endDistanceM) - x);
        return (
          <G key={index}>
            <Rect x={x} y={top} width={width} height={bottom - top} fillOpacity={BAND_OPACITY} />
            <Rect x={x} y={bottom - SIZE.stripe} width={width} height={SIZE.stripe} />
          </G>
        );
      })}
    </G>
  );
});
