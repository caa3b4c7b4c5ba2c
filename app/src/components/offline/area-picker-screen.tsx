import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { Screen } from "@/components/layout/screen";
import { TopoMap } from "@/components/map/topo-map";
import { OVERLAY_COLORS } from "@/constants/colors";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { MAP_COLORS } from "@/constants/map-colors";
import { useDefaultCamera } from "@/hooks/map/useDefaultCamera";
import { useOfflineAreas } from "@/hooks/offline/useOfflineAreas";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { BoundingBox } from "@/types/geo";
import type { ScreenProps } from "@/types/navigation";
import { exceedsAreaLimit } from "@/utils/offline/area-bounds";
import { createAreaOverlay } from "@/utils/offline/area-overlay";

import { formatExtent } from "./area-texts";
import { DownloadSheet } from "./download-sheet";

/** Lets the user frame a new area on a map that shows the existing ones. */
export function AreaPickerScreen({ navigation }: ScreenProps<"OfflineAreaPicker">): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const initialCamera = useDefaultCamera();
  const areas = useOfflineAreas().data;
  const overlay = useMemo(() => createAreaOverlay(areas?.map(({ bbox }) => bbox) ?? []), [areas]);
  const [visibleBounds, setVisibleBounds] = useState<BoundingBox | null>(null);
  const [chosenBounds, setChosenBounds] = useState<BoundingBox | null>(null);
  const isTooLarge = visibleBounds !== null && exceedsAreaLimit(visibleBounds);

  return (
    <Screen
      title={t("offline.picker.title")}
      onBack={navigation.goBack}
      footer={
        <>
          <View style={styles.summary}>
            <Text variant="secondary" color={isTooLarge ? "error" : undefined} style={styles.hint}>
              {t(isTooLarge ? "offline.picker.tooLarge" : "offline.picker.hint")}
            </Text>
            {visibleBounds && <Text variant="secondaryStrong">{formatExtent(visibleBounds, formatter).text}</Text>}
          </View>
          <Button
            icon="download"
            label={t("offline.download.visibleArea")}
            isDisabled={visibleBounds === null}
            onPress={() => setChosenBounds(visibleBounds)}
          />
        </>
      }
    >
      <View style={styles.frame}>
        {initialCamera && (
          <TopoMap
            initialCamera={initialCamera}
            lineOverlays={[overlay]}
            onViewportChange={({ bounds }) => setVisibleBounds(bounds)}
          />
        )}
      </View>
      {chosenBounds && (
        <DownloadSheet bbox={chosenBounds} onQueued={navigation.goBack} onClose={() => setChosenBounds(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.md,
    borderWidth: SIZE.frame,
    borderRadius: RADIUS,
    borderColor: OVERLAY_COLORS.route,
    backgroundColor: MAP_COLORS.ground,
    overflow: "hidden",
  },
  summary: { flexDirection: "row", gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  hint: { flex: 1 },
});
