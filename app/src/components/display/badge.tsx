import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TONES, type Tone } from "@/constants/colors";
import { RADIUS_ROUND, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { accent, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size="sm" color={accent} />}
      <Text variant="unit" color={accent} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    maxWidth: "100%",
    gap: SPACING.xs,
    minHeight: SIZE.badge,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS_ROUND,
  },
  label: { flexShrink: 1 },
});
