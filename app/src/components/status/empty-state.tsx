import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { Button, type ButtonProps } from "@/components/form/button";
import { SIZE, SPACING } from "@/constants/dimensions";

import { Illustration } from "./illustration";
import type { IllustrationName } from "./illustration-shapes";

interface Props {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The first is the main action. */
  actions?: ButtonProps[];
}

export function EmptyState({ illustration, title, message, actions = [] }: Props): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Illustration name={illustration} />
      <View style={styles.texts}>
        <Text role="heading" variant="section" style={styles.text}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="onSurfaceVariant" style={styles.text}>
            {message}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? "primary" : "tonal"} {...action} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xl, padding: SPACING.xl },
  texts: { gap: SPACING.sm },
  text: { textAlign: "center" },
  actions: { gap: SPACING.sm, minWidth: SIZE.illustration },
});
