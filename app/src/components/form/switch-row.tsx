import type { ReactElement } from "react";
import { Switch } from "react-native-paper";

import type { IconName } from "@/components/display/icon";
import { ListRow } from "@/components/layout/list-row";
import { StyleSheet, View } from "react-native";

import { Touchable } from "./touchable";

interface Props {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, since the switch alone is too small for a thumb. */
export function SwitchRow({ title, description, icon, value, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        description={description}
        icon={icon}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={value} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
