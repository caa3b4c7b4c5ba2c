import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { Icon } from "@/components/display/icon";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { INPUT_TEXT } from "@/constants/typography";
import { useAppTheme } from "@/hooks/app/useAppTheme";

import { IconButton } from "./icon-button";

interface Props {
  /** Shown as the placeholder and read by screen readers. */
  label: string;
  value: string;
  maxLength?: number;
  onChangeText(text: string): void;
  onFocus?(): void;
  onSubmit?(): void;
}

export function SearchField({ label, value, maxLength, onChangeText, onFocus, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <Icon name="magnify" size="md" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        keyboardAppearance={dark ? "dark" : "light"}
        enterKeyHint="search"
        autoCorrect={false}
        value={value}
        maxLength={maxLength}
        onChangeText={onChangeText}
        onFocus={onFocus}
        onSubmitEditing={() => onSubmit?.()}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value !== "" && (
        <IconButton icon="close" label={t("common.actions.clearSearch")} onPress={() => onChangeText("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderWidth: SIZE.border,
    borderRadius: RADIUS,
  },
  input: { ...INPUT_TEXT, flex: 1, minWidth: 0, minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.sm },
});
