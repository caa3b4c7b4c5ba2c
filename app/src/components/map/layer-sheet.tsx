import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Sheet } from "@/components/dialog/sheet";
import type { IconName } from "@/components/display/icon";
import { SwitchRow } from "@/components/form/switch-row";
import { RowGroup } from "@/components/layout/row-group";
import { SIZE, SPACING } from "@/constants/dimensions";
import { SLOPE_BANDS, ZONE_COLORS } from "@/constants/map-colors";
import { useSetting } from "@/hooks/settings/useSetting";
import { useUpdateSettings } from "@/hooks/settings/useUpdateSettings";
import type { ZoneType } from "@/types/api";
import type { MapLayerToggles } from "@/types/settings";

import { Legend, type LegendEntry } from "./legend";
import { TrailLegend } from "./trail-legend";

interface Props {
  onClose(): void;
}

export function LayerSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const toggles = useSetting("mapLayers");
  const updateSettings = useUpdateSettings();
  const zoneLegend = Object.entries(ZONE_COLORS).map(([type, color]) => ({
    color,
    label: t(`zones.types.${type as ZoneType}`),
  }));
  const layers: { key: keyof MapLayerToggles; icon: IconName; legend?: LegendEntry[] }[] = [
    { key: "relief", icon: "terrain" },
    { key: "slope", icon: "angle-acute", legend: SLOPE_BANDS },
    { key: "pois", icon: "map-marker-outline" },
    { key: "zones", icon: "shield-outline", legend: zoneLegend },
  ];
  return (
    <Sheet title={t("map.layers.title")} onClose={onClose}>
      <RowGroup>
        {layers.map(({ key, icon, legend }) => (
          <View key={key}>
            <SwitchRow
              icon={icon}
              title={t(`map.layers.${key}`)}
              description={t(`map.layers.${key}Description`)}
              value={toggles[key]}
              onChange={(isOn) => updateSettings({ mapLayers: { ...toggles, [key]: isOn } })}
            />
            {legend && (
              <View style={styles.legend}>
                <Legend entries={legend} />
              </View>
            )}
          </View>
        ))}
        <TrailLegend />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  legend: { paddingLeft: SIZE.iconTile + SPACING.md, paddingBottom: SPACING.md },
});
