import { memo, type ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { TONES } from "@/constants/colors";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import type { PreviewLine } from "@/types/geo";
import { fitLineToSquare } from "@/utils/geo/preview-line";

interface Props {
  line: PreviewLine;
  kind: "route" | "track";
  size?: number;
}

const STROKE_WIDTH = 2.2;
const START_RADIUS = 3;

export const LineThumbnail = memo(function LineThumbnail({ line, kind, size = SIZE.thumbnail }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { accent, background } = TONES[kind === "route" ? "info" : "highlight"];
  const segments = fitLineToSquare(line, size, SPACING.md);
  const path = segments.map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`);
  const start = segments.at(0)?.at(0);
  return (
    <Svg width={size} height={size} aria-hidden>
      <Rect width={size} height={size} rx={RADIUS} fill={colors[background]} />
      <Path
        d={path.join("")}
        fill="none"
        stroke={colors[accent]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {start && (
        <Circle
          cx={start.x}
          cy={start.y}
          r={START_RADIUS}
          fill={colors.surface}
          stroke={colors[accent]}
          strokeWidth={STROKE_WIDTH}
        />
      )}
    </Svg>
  );
});
