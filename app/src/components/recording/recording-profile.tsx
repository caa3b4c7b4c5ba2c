import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { profileLinesAtom, routeProgressAtom } from "@/atoms/recording-atoms";
import { ElevationProfile } from "@/components/display/elevation-profile/elevation-profile";
import { SIZE } from "@/constants/dimensions";
import type { Recording } from "@/utils/recording/recording";

interface Props {
  recording: Recording;
}

/** The profile of the bound route, or of the track so far, with the hiker's position. */
export function RecordingProfile({ recording }: Props): ReactElement {
  const lines = useAtomValue(profileLinesAtom);
  const positionDistanceM = useAtomValue(routeProgressAtom)?.routeDistanceM ?? recording.statistics.distanceM;
  return <ElevationProfile lines={lines} height={SIZE.compactChart} positionDistanceM={positionDistanceM} />;
}
