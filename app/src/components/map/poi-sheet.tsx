import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Sheet } from "@/components/dialog/sheet";
import { Badge } from "@/components/display/badge";
import { LabeledText } from "@/components/display/labeled-text";
import { StatGrid } from "@/components/display/stat-grid";
import { Button } from "@/components/form/button";
import { SPACING } from "@/constants/dimensions";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { useClimbedOsmIds } from "@/hooks/summit/useClimbedOsmIds";
import type { Poi } from "@/types/api";
import type { LatLon } from "@/types/geo";
import { calculateDistance } from "@/utils/geo/distance";
import { getSummitId } from "@/utils/summit/summit-id";

import { POI_ICONS } from "./poi-icons";

interface Props {
  poi: Poi;
  userPosition: LatLon | null;
  onClose(): void;
}

export function PoiSheet({ poi, userPosition, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isClimbed = useClimbedOsmIds().has(poi.osmId);
  const kindName = t(`map.poi.kinds.${poi.kind}`);
  const stats = [{ label: t("map.poi.elevation"), measure: formatter.formatElevation(poi.eleM) }];
  if (userPosition) {
    stats.push({
      label: t("map.poi.directDistance"),
      measure: formatter.formatDistance(calculateDistance(userPosition, poi)),
    });
  }

  function planRoute(): void {
    onClose();
    const destination = { lat: poi.lat, lon: poi.lon, name: poi.name };
    navigation.navigate("RouteEditor", { destination });
  }

  function openSummit(): void {
    onClose();
    navigation.navigate("SummitDetail", { summitId: getSummitId(poi.osmId) });
  }

  return (
    <Sheet
      title={poi.name ?? kindName}
      onClose={onClose}
      footer={
        <>
          {isClimbed && (
            <Button variant="tonal" icon="flag-variant" label={t("map.poi.openSummit")} onPress={openSummit} />
          )}
          <Button icon="map-marker-path" label={t("map.poi.planRoute")} onPress={planRoute} />
        </>
      }
    >
      <View style={styles.badges}>
        <Badge tone="info" icon={POI_ICONS[poi.kind]} label={kindName} />
        {isClimbed && <Badge tone="highlight" icon="flag-variant" label={t("map.poi.climbed")} />}
      </View>
      <StatGrid stats={stats} columnCount={2} />
      <LabeledText label={t("map.poi.coordinates")} text={formatter.formatPosition(poi)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
