import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ElevationProfile } from "@/components/display/elevation-profile/elevation-profile";
import { Panel } from "@/components/layout/panel";
import type { HikeAscent } from "@/types/archive";
import type { LatLon } from "@/types/geo";

import { HikeMap, type HikeMapProps } from "./hike-map";

interface Props extends Omit<HikeMapProps, "scrubbedPosition"> {
  ascents: HikeAscent[];
  /** Shown between the map and the profile. */
  children: ReactNode;
}

/** The map and the elevation profile. Scrubbing re-renders only these two. */
export function HikeTrackViews({ ascents, children, ...mapProps }: Props): ReactElement {
  const { t } = useTranslation();
  const [scrubbedPosition, setScrubbedPosition] = useState<LatLon | null>(null);
  const climbedSummits = useMemo(
    () => ascents.filter((ascent) => ascent.confirmed && !ascent.deleted).map((ascent) => ascent.summit),
    [ascents],
  );
  return (
    <>
      <HikeMap {...mapProps} scrubbedPosition={scrubbedPosition} />
      {children}
      <Panel title={t("common.profile.title")}>
        <ElevationProfile lines={mapProps.track} summits={climbedSummits} onScrub={setScrubbedPosition} />
      </Panel>
    </>
  );
}
