import { useKeepAwake } from "expo-keep-awake";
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

/** The progress of a task that the user waits for. */
export function TaskProgress({ fraction, label }: Props): ReactElement {
  const formatter = useFormatter();
  // A locked screen would suspend the task.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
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
