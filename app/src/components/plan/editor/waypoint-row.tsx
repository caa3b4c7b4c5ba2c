import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { IconButton } from "@/components/form/icon-button";
import { ListRow } from "@/components/layout/list-row";
import { OVERLAY_COLORS } from "@/constants/colors";
import { RADIUS_ROUND, SIZE, SPACING } from "@/constants/dimensions";
import { getMarkerColor, type WaypointMarker } from "@/utils/map-style/waypoint-overlay";

import { getWaypointName } from "./waypoint-label";

interface Props {
  marker: WaypointMarker;
  description?: string;
  onPress(): void;
  onDelete(): void;
}

export function WaypointRow({ marker, description, onPress, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const number = marker.waypoint.order + 1;
  return (
    <View style={styles.row}>
      <View style={[styles.disc, { backgroundColor: getMarkerColor(marker) }]}>
        <Text variant="secondaryStrong" style={styles.number}>
          {number}
        </Text>
      </View>
      <View style={styles.texts}>
        <ListRow
          title={getWaypointName(marker.waypoint, t)}
          description={description}
          trailing={null}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon="trash-can-outline"
        color="onSurfaceVariant"
        label={t("plan.waypoints.delete", { number })}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: SIZE.iconTile - SPACING.sm,
    height: SIZE.iconTile - SPACING.sm,
    marginHorizontal: SPACING.xs,
    borderRadius: RADIUS_ROUND,
  },
  number: { color: OVERLAY_COLORS.casing },
  texts: { flex: 1, paddingLeft: SPACING.md },
});
