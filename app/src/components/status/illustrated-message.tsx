import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { SPACING } from "@/constants/dimensions";

import { Illustration } from "./illustration";
import type { IllustrationName } from "./illustration-shapes";

export interface IllustratedMessageProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** Shown below the text. */
  children: ReactNode;
}

export function IllustratedMessage({ illustration, title, message, children }: IllustratedMessageProps): ReactElement {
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
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xl, padding: SPACING.xl },
  texts: { gap: SPACING.sm },
  text: { textAlign: "center" },
});
