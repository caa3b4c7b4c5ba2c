import type { ReactElement } from "react";
import { View, type DimensionValue } from "react-native";

import { RADIUS, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

interface Props {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = "100%", height = SPACING.lg }: Props): ReactElement {
  const { colors } = useAppTheme();
  return <View style={{ width, height, borderRadius: RADIUS, backgroundColor: colors.surfaceVariant }} />;
}
