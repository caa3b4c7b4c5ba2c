import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { Text } from "@/components/display/text";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { INPUT_TEXT } from "@/constants/typography";
import { useAppTheme } from "@/hooks/app/useAppTheme";

import { IconButton, type IconButtonProps } from "./icon-button";

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field that a heading already names. Screen readers still read `label`. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** A button inside the field, at its end. */
  action?: IconButtonProps;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  action,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={styles.frame}>
        <TextInput
          {...inputProps}
          aria-label={label}
          keyboardAppearance={dark ? "dark" : "light"}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            action && styles.inputBeforeAction,
            {
              color: colors.onSurface,
              backgroundColor: colors.surface,
              borderColor: error ? colors.error : validBorderColor,
            },
            style,
          ]}
        />
        {action && <IconButton color="onSurfaceVariant" {...action} style={styles.action} />}
      </View>
      {error !== undefined && (
        <Text variant="secondary" color="error" role="alert">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    ...INPUT_TEXT,
    minHeight: SIZE.touchTarget,
    padding: SPACING.md,
    borderWidth: SIZE.border,
    borderRadius: RADIUS,
  },
  frame: { justifyContent: "center" },
  inputBeforeAction: { paddingRight: SIZE.touchTarget },
  action: { position: "absolute", right: 0 },
  multiline: { minHeight: SIZE.textArea, textAlignVertical: "top" },
});
