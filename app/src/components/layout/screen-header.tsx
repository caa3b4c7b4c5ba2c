import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { IconButton, type IconButtonProps } from "@/components/form/icon-button";
import { SIZE, SPACING } from "@/constants/dimensions";

export interface ScreenHeaderProps {
  title: string;
  /** Omitted on a tab's home screen. */
  onBack?(): void;
  actions?: IconButtonProps[];
}

export function ScreenHeader({ title, onBack, actions = [] }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label={t("common.actions.back")} onPress={onBack} />}
      <Text
        role="heading"
        variant={onBack ? "section" : "title"}
        numberOfLines={1}
        style={[styles.title, !onBack && styles.homeTitle]}
      >
        {title}
      </Text>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", minHeight: SIZE.header, paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  homeTitle: { paddingLeft: SPACING.md },
});
