import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AutosavedTextField } from "@/components/form/autosaved-text-field";
import { Panel } from "@/components/layout/panel";
import { ScrollContent } from "@/components/layout/scroll-content";
import { Notice } from "@/components/status/notice";
import { SummitCelebration } from "@/components/summit/summit-celebration";
import { ZoneWarnings } from "@/components/zones/zone-warnings";
import { updateHike } from "@/db/hike-repository";
import { useZoneCheck } from "@/hooks/map-data/useZoneCheck";
import type { HikeDetails } from "@/services/hike/hike-details";
import type { Track } from "@/types/geo";

import { HikeActions } from "./hike-actions";
import { HikeCollectionsPanel } from "./hike-collections-panel";
import { HikeOverviewPanel } from "./hike-overview-panel";
import { HikePhotosPanel } from "./hike-photos-panel";
import { HikeSummitsPanel } from "./hike-summits-panel";
import { HikeTrackViews } from "./hike-track-views";

export interface HikeContentProps {
  details: HikeDetails;
  track: Track;
  isReview: boolean;
}

export function HikeContent({ details, track, isReview }: HikeContentProps): ReactElement {
  const { t } = useTranslation();
  const { hike, ascents, photos, collections } = details;
  const zoneCheck = useZoneCheck(track, hike.localDate);
  const newSummits = ascents.filter((ascent) => ascent.isFirst).map((ascent) => ascent.summit);

  return (
    <ScrollContent>
      {isReview && newSummits.length > 0 && <SummitCelebration summits={newSummits} />}
      {isReview && newSummits.length === 0 && <Notice tone="success" title={t("hike.savedToArchive")} />}
      <HikeTrackViews track={track} date={hike.localDate} photos={photos} ascents={ascents}>
        <HikeOverviewPanel hike={hike} />
      </HikeTrackViews>
      <ZoneWarnings check={zoneCheck} subject="hike" />
      <HikeSummitsPanel details={details} />
      <HikePhotosPanel hikeId={hike.id} photos={photos} />
      <Panel title={t("hike.notes.title")}>
        <AutosavedTextField
          recordId={hike.id}
          storedText={hike.notes}
          writeText={(db, hikeId, notes) => updateHike(db, hikeId, { notes })}
          label={t("hike.notes.title")}
          placeholder={t("hike.notes.placeholder")}
        />
      </Panel>
      <HikeCollectionsPanel hikeId={hike.id} collections={collections} />
      <HikeActions hike={hike} track={track} />
    </ScrollContent>
  );
}
