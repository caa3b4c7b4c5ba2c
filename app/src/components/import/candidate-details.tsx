import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ElevationProfile } from "@/components/display/elevation-profile/elevation-profile";
import { HikeStatistics } from "@/components/hike/hike-statistics";
import { Panel } from "@/components/layout/panel";
import { ScrollContent } from "@/components/layout/scroll-content";
import { MapHeader } from "@/components/map/map-header";
import { OVERLAY_COLORS } from "@/constants/colors";
import { useCandidateSummits } from "@/hooks/import/useCandidateSummits";
import type { ImportCandidate, ImportTarget } from "@/services/import/import-types";
import type { LatLon, Track } from "@/types/geo";
import { fitPoints } from "@/utils/geo/camera";
import { createDotOverlay } from "@/utils/map-style/dot-overlay";
import { createTrackOverlay } from "@/utils/map-style/line-overlays";

import { CandidateNotices } from "./candidate-notices";
import { CandidateSummits } from "./candidate-summits";

interface Props {
  candidate: ImportCandidate;
  track: Track;
  target: ImportTarget;
  /** The form fields, shown below the map. */
  children: ReactNode;
}

export function CandidateDetails({ candidate, track, target, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [scrubPosition, setScrubPosition] = useState<LatLon | null>(null);
  const summits = useCandidateSummits(candidate.id, track);
  const peaks = useMemo(() => summits?.items.filter((summit) => summit.confirmed).map(({ peak }) => peak), [summits]);
  const camera = useMemo(() => fitPoints(track.flat()), [track]);
  const trackOverlay = useMemo(() => createTrackOverlay(track), [track]);
  const dotOverlay = useMemo(() => {
    const scrubDots = scrubPosition ? [{ ...scrubPosition, color: OVERLAY_COLORS.position }] : [];
    return createDotOverlay("import", [{ ...track[0][0], color: OVERLAY_COLORS.start }, ...scrubDots]);
  }, [track, scrubPosition]);
  return (
    <ScrollContent>
      <CandidateNotices candidate={candidate} track={track} target={target} />
      <MapHeader initialCamera={camera} lineOverlays={[trackOverlay]} markerOverlays={[dotOverlay]} />
      {children}
      <Panel>
        <HikeStatistics statistics={candidate.statistics} />
      </Panel>
      <CandidateSummits summits={summits} />
      <Panel title={t("common.profile.title")}>
        <ElevationProfile lines={track} summits={peaks} onScrub={setScrubPosition} />
      </Panel>
    </ScrollContent>
  );
}
