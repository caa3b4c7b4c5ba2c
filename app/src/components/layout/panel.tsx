import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Text } from "@/components/display/text";
import { Button, type ButtonProps } from "@/components/form/button";
import { RADIUS, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

interface Props {
  title?: string;
  /** A text button beside the title. */
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Panel({ title, action, style, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text role="heading" variant="section" style={styles.title}>
            {title}
          </Text>
          {action && <Button variant="text" {...action} style={styles.action} />}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS },
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  // The touch target reaches into the panel's padding, so that the header is no taller with an action.
  action: { marginVertical: -SPACING.md, marginRight: -SPACING.lg },
});
