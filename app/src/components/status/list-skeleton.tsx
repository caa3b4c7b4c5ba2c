import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Panel } from "@/components/layout/panel";
import { SCREEN_PADDING, SIZE, SPACING } from "@/constants/dimensions";

import { Skeleton } from "./skeleton";
import { SkeletonBlock } from "./skeleton-block";

const ROW_COUNT = 6;

/** Stands in for rows with a thumbnail. */
export function ListSkeleton(): ReactElement {
  return (
    <Skeleton style={SCREEN_PADDING}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Panel key={index} style={styles.row}>
          <SkeletonBlock width={SIZE.thumbnail} height={SIZE.thumbnail} />
          <View style={styles.lines}>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="40%" height={SPACING.md} />
            <SkeletonBlock width="85%" height={SPACING.md} />
          </View>
        </Panel>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
