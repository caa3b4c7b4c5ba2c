import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/layout/list-row";
import { SPACING } from "@/constants/dimensions";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { OfflineArea } from "@/types/offline";

import { getDisplayedStatus, STATUS_APPEARANCES } from "./area-appearance";
import { formatAreaSummary } from "./area-texts";

interface Props {
  /** A ready, stale or failed area. */
  area: OfflineArea;
  onPress(): void;
}

/** Says whether a route's area works offline. */
export function RouteAreaRow({ area, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function selectDescription(): string {
    if (area.failure) return t(`offline.failure.${area.failure}.title`);
    if (!area.hasAllZones) return t("zones.check.unchecked");
    return area.hasAllPois ? formatAreaSummary(area, formatter) : t("map.status.poisUnchecked");
  }

  const { icon, tone } = STATUS_APPEARANCES[getDisplayedStatus(area)];
  return (
    <View style={styles.row}>
      <ListRow
        icon={icon}
        tone={tone}
        title={t(area.downloadedAt === null ? "offline.route.failed" : "offline.route.available")}
        description={selectDescription()}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Makes the row as high as the button that it replaces.
  row: { marginVertical: -SPACING.xs },
});
