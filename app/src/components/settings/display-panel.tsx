import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { PickerField } from "@/components/form/picker-field";
import { SegmentedControl } from "@/components/form/segmented-control";
import { Panel } from "@/components/layout/panel";
import { SPACING } from "@/constants/dimensions";
import { useSetting } from "@/hooks/settings/useSetting";
import { useUpdateSettings } from "@/hooks/settings/useUpdateSettings";

const UNIT_SYSTEMS = ["metric", "imperial"] as const;
const THEMES = ["system", "light", "dark"] as const;

export function DisplayPanel(): ReactElement {
  const { t } = useTranslation();
  const units = useSetting("units");
  const theme = useSetting("theme");
  const updateSettings = useUpdateSettings();
  return (
    <Panel title={t("settings.display")}>
      <PickerField
        label={t("settings.units.label")}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
        value={units}
        onChange={(value) => updateSettings({ units: value })}
      />
      <View style={styles.field}>
        <Text variant="label" aria-hidden>
          {t("settings.theme.label")}
        </Text>
        <SegmentedControl
          label={t("settings.theme.label")}
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={theme}
          onChange={(value) => updateSettings({ theme: value })}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
