import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/display/icon";
import { IconTile } from "@/components/display/icon-tile";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import type { Tone } from "@/constants/colors";
import { SIZE, SPACING } from "@/constants/dimensions";

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** A row with `onPress` shows a chevron unless this is given; null shows nothing. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({ title, description, icon, tone, trailing, isDisabled, onPress }: ListRowProps): ReactElement {
  const content = (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" color="outline" /> : trailing}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: SIZE.row,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
