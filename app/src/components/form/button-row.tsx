import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/dimensions";

import { Button, type ButtonProps } from "./button";

interface Props {
  buttons: ButtonProps[];
}

/** Buttons that share the full width, and stack when their labels do not fit side by side. */
export function ButtonRow({ buttons }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={[styles.button, button.style]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});
