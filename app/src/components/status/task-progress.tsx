import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { SPACING } from "@/constants/dimensions";
import { useFormatter } from "@/hooks/settings/useFormatter";

import { ProgressBar } from "./progress-bar";

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
}

/** A progress bar with its percentage. */
export function TaskProgress({ fraction, label }: Props): ReactElement {
  const formatter = useFormatter();
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={fraction} label={label} />
      <Text variant="secondaryStrong" aria-hidden style={styles.percentage}>
        {formatter.formatPercent(fraction)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: "stretch", gap: SPACING.sm },
  percentage: { textAlign: "center", fontVariant: ["tabular-nums"] },
});
