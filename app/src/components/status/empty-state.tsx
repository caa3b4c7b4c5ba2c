import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "@/components/form/button";
import { SIZE, SPACING } from "@/constants/dimensions";

import { IllustratedMessage, type IllustratedMessageProps } from "./illustrated-message";

interface Props extends Omit<IllustratedMessageProps, "children"> {
  /** The first is the main action. */
  actions?: ButtonProps[];
}

export function EmptyState({ actions = [], ...messageProps }: Props): ReactElement {
  return (
    <IllustratedMessage {...messageProps}>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? "primary" : "tonal"} {...action} />
        ))}
      </View>
    </IllustratedMessage>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, minWidth: SIZE.illustration },
});
