import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { DetailTitle } from "@/components/display/detail-title";
import { StatGrid } from "@/components/display/stat-grid";
import { AutosavedTextField } from "@/components/form/autosaved-text-field";
import { Button } from "@/components/form/button";
import { Panel } from "@/components/layout/panel";
import { ScrollContent } from "@/components/layout/scroll-content";
import { MapHeader } from "@/components/map/map-header";
import { PhotoGrid } from "@/components/photo/photo-grid";
import { updateSummitNote } from "@/db/summit-repository";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { SummitDetails } from "@/services/summit/summit-log";
import { listPreviewLines } from "@/utils/hike/preview-lines";
import { createIconOverlay } from "@/utils/map-style/icon-overlay";
import { createTrackOverlay } from "@/utils/map-style/line-overlays";

import { AscentTimeline } from "./ascent-timeline";

interface Props {
  details: SummitDetails;
}

const SUMMIT_ZOOM = 13;

export function SummitContent({ details: { summit, ascents, photos } }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { lat, lon, name } = summit;
  const trackOverlay = useMemo(() => createTrackOverlay(listPreviewLines(ascents.map(({ hike }) => hike))), [ascents]);
  // Marks the summit even when the POI layer is off or not cached.
  const summitOverlay = useMemo(() => createIconOverlay("climbed_peak", [{ lat, lon }]), [lat, lon]);
  const lastDate = ascents.at(0)?.hike.localDate;

  return (
    <ScrollContent>
      <MapHeader
        initialCamera={{ center: { lat, lon }, zoom: SUMMIT_ZOOM }}
        lineOverlays={[trackOverlay, summitOverlay]}
      />
      <Panel>
        <DetailTitle
          title={name ?? t("summit.unnamed")}
          subtitle={lastDate ? t("summit.lastClimbed", { date: formatter.formatDate(lastDate) }) : t("summit.missing")}
        />
        <Divider />
        <StatGrid
          columnCount={2}
          stats={[
            { variant: "largeFigure", label: t("summit.elevation"), measure: formatter.formatElevation(summit.eleM) },
            { variant: "largeFigure", label: t("summit.ascents"), measure: formatter.formatCount(ascents.length) },
          ]}
        />
      </Panel>
      {ascents.length > 0 && (
        <Panel title={t("summit.ascents")}>
          <AscentTimeline ascents={ascents} />
        </Panel>
      )}
      {photos.length > 0 && (
        <Panel title={t("photo.title")}>
          <PhotoGrid photos={photos} />
        </Panel>
      )}
      <Panel title={t("summit.note.title")}>
        <AutosavedTextField
          recordId={summit.id}
          storedText={summit.note}
          writeText={updateSummitNote}
          label={t("summit.note.title")}
          placeholder={t("summit.note.placeholder")}
        />
      </Panel>
      <Button
        label={t("summit.planRoute")}
        icon="compass-outline"
        variant="tonal"
        onPress={() => navigation.navigate("RouteEditor", { destination: { lat, lon, name } })}
      />
    </ScrollContent>
  );
}
