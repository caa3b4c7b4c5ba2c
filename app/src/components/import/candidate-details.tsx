import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ElevationProfile } from "@/components/display/elevation-profile/elevation-profile";
import { HikeMap } from "@/components/hike/hike-map";
import { HikeStatistics } from "@/components/hike/hike-statistics";
import { Panel } from "@/components/layout/panel";
import { ScrollContent } from "@/components/layout/scroll-content";
import { useCandidateSummits } from "@/hooks/import/useCandidateSummits";
import type { ImportCandidate, ImportTarget } from "@/services/import/import-types";
import type { LatLon, Track } from "@/types/geo";
import { getToday } from "@/utils/date/local-date";

import { CandidateNotices } from "./candidate-notices";
import { CandidateSummits } from "./candidate-summits";

interface Props {
  candidate: ImportCandidate;
  track: Track;
  target: ImportTarget;
  /** The form fields, shown below the map. */
  children: ReactNode;
}

const NO_PHOTOS: never[] = [];

export function CandidateDetails({ candidate, track, target, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [scrubbedPosition, setScrubbedPosition] = useState<LatLon | null>(null);
  const summits = useCandidateSummits(candidate.id, track);
  const peaks = useMemo(() => summits?.items.filter((summit) => summit.confirmed).map(({ peak }) => peak), [summits]);
  return (
    <ScrollContent>
      <CandidateNotices candidate={candidate} track={track} target={target} />
      <HikeMap track={track} date={getToday()} photos={NO_PHOTOS} scrubbedPosition={scrubbedPosition} />
      {children}
      <Panel>
        <HikeStatistics statistics={candidate.statistics} />
      </Panel>
      <CandidateSummits summits={summits} />
      <Panel title={t("common.profile.title")}>
        <ElevationProfile lines={track} summits={peaks} onScrub={setScrubbedPosition} />
      </Panel>
    </ScrollContent>
  );
}
