import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CollectionList } from "@/components/collection/collection-list";
import { SegmentedControl } from "@/components/form/segmented-control";
import { Screen } from "@/components/layout/screen";
import { SCREEN_PADDING, SPACING } from "@/constants/dimensions";
import { useHikeYears } from "@/hooks/archive/useHikeYears";
import { useImportGpx } from "@/hooks/import/useImportGpx";
import type { ScreenProps } from "@/types/navigation";

import { HikeList } from "./hike-list";
import { HikeRow } from "./hike-row";

export function ArchiveScreen({ navigation }: ScreenProps<"ArchiveHome">): ReactElement {
  const { t } = useTranslation();
  const importGpx = useImportGpx();
  const [segment, setSegment] = useState<"hikes" | "collections">("hikes");
  // The empty state has its own import button.
  const hasHikes = Boolean(useHikeYears().data?.length);
  return (
    <Screen
      title={t("common.tabs.archive")}
      actions={hasHikes ? [{ icon: "tray-arrow-down", label: t("archive.importGpx"), onPress: importGpx }] : []}
    >
      <View style={styles.segments}>
        <SegmentedControl
          label={t("common.tabs.archive")}
          options={[
            { value: "hikes", label: t("archive.hikes") },
            { value: "collections", label: t("collection.listTitle") },
          ]}
          value={segment}
          onChange={(value) => setSegment(value)}
        />
      </View>
      {segment === "hikes" ? (
        <HikeList
          hasTotals
          renderRow={(hike) => (
            <HikeRow hike={hike} onPress={() => navigation.navigate("HikeDetail", { hikeId: hike.id })} />
          )}
        />
      ) : (
        <CollectionList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_PADDING.paddingHorizontal, paddingBottom: SPACING.xs },
});
