import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton, type IconButtonProps } from "@/components/form/icon-button";
import { FLOATING_SHADOW, RADIUS_ROUND } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

/** A round button that floats over the map. */
export function MapButton(props: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colors.surface }]}>
      <IconButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS_ROUND, boxShadow: FLOATING_SHADOW },
});
