import type { ReactElement } from "react";
import { View } from "react-native";

import type { Measure } from "@/utils/format/formatter";

import { Text } from "./text";

export interface StatProps {
  label: string;
  measure: Measure;
  variant?: "figure" | "largeFigure" | "hero";
}

/** Figures are already large; scaling them further would push their units out of the cell. */
const MAX_FIGURE_SCALE = 1.3;

export function Stat({ label, measure, variant = "figure" }: StatProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${measure.text}`}>
      <Text variant="label">{label}</Text>
      <Text variant={variant} maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
        {measure.value}
        {measure.unit !== "" && <Text variant="unit">{` ${measure.unit}`}</Text>}
      </Text>
    </View>
  );
}
