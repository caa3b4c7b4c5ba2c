import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS_ROUND, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

export function SheetHandle(): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: "center",
    width: SIZE.sheetHandle,
    height: SIZE.stripe,
    marginTop: SPACING.sm,
    borderRadius: RADIUS_ROUND,
  },
});
