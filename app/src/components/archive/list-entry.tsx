import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { SPACING } from "@/constants/dimensions";

interface Props {
  /** Starts a section of the list. */
  heading?: string;
  children: ReactNode;
}

/** One row of a virtualized list, with the space above it. */
export function ListEntry({ heading, children }: Props): ReactElement {
  return (
    <View style={styles.entry}>
      {heading !== undefined && (
        <Text role="heading" variant="label" style={styles.heading}>
          {heading}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { paddingTop: SPACING.sm },
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
