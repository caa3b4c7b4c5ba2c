import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TONES, type Tone } from "@/constants/colors";
import { RADIUS, SIZE } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

import { Icon, type IconName } from "./icon";

interface Props {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = "info" }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={icon} size="md" color={TONES[tone].accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.iconTile,
    height: SIZE.iconTile,
    borderRadius: RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
});
