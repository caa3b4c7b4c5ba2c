import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton, type IconButtonProps } from "@/components/form/icon-button";
import { SPACING } from "@/constants/dimensions";

import { Text } from "./text";

interface Props {
  title: string;
  subtitle: string;
  action?: IconButtonProps;
}

/** The name of a record, at the top of the first panel of its screen. */
export function DetailTitle({ title, subtitle, action }: Props): ReactElement {
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {action && <IconButton {...action} color="primary" style={styles.action} />}
      </View>
      <Text variant="secondary">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xs },
  row: { flexDirection: "row", alignItems: "flex-start" },
  title: { flex: 1 },
  action: { marginTop: -SPACING.sm, marginBottom: -SPACING.md, marginRight: -SPACING.md },
});
