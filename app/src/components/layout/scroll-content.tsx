import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SCREEN_PADDING, SPACING } from "@/constants/dimensions";

interface Props {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen's scrolling column of panels. */
export function ScrollContent({ ref, children }: Props): ReactElement {
  return (
    <ScrollView ref={ref} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_PADDING, flexGrow: 1, gap: SPACING.md },
});
