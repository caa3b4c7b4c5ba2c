import type { ReactElement } from "react";
import { Text as SvgText } from "react-native-svg";

import type { ColorRole } from "@/constants/colors";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useAppTheme } from "@/hooks/app/useAppTheme";

interface Props {
  x: number;
  y: number;
  anchor: "start" | "middle" | "end";
  color?: ColorRole;
  children: string;
}

export function ChartLabel({ x, y, anchor, color = "onSurfaceVariant", children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { fontFamily, fontSize } = TEXT_VARIANTS.caption;
  return (
    <SvgText x={x} y={y} textAnchor={anchor} fill={colors[color]} fontFamily={fontFamily} fontSize={fontSize}>
      {children}
    </SvgText>
  );
}
