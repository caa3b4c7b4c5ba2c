import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useIsOnline } from "@/hooks/connection/useIsOnline";

interface Props {
  isFloating?: boolean;
}

/** Renders nothing while the server is reachable. */
export function OfflineStrip({ isFloating }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      style={[
        styles.strip,
        { backgroundColor: colors.secondaryContainer },
        isFloating ? styles.floating : styles.docked,
      ]}
    >
      <Icon name="cloud-off-outline" size="sm" color="onSecondaryContainer" />
      <Text variant="caption" color="onSecondaryContainer" style={styles.text}>
        {t("common.status.offline")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  docked: { marginBottom: SPACING.xs },
  floating: { borderRadius: RADIUS, boxShadow: FLOATING_SHADOW },
  text: { flexShrink: 1 },
});
