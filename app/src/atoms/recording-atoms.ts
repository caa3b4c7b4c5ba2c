/** What the screen derives from the recording. Each atom is recomputed only when its own input changes. */
import { atom } from "jotai";

import { boundRouteAtom, liveTrackAtom, recordingAtom } from "@/services/recording/recording-store";
import { createRouteOverlay, createTrackOverlay, createTrackTailOverlay } from "@/utils/map-style/line-overlays";
import { listTailSegments, splitIntoSegments } from "@/utils/recording/live-track";
import { readProgress } from "@/utils/recording/route-progress";

const basePointsAtom = atom((get) => get(liveTrackAtom).base);
const baseSegmentsAtom = atom((get) => splitIntoSegments(get(basePointsAtom)));

const routeOverlayAtom = atom((get) => createRouteOverlay(get(boundRouteAtom)?.route ?? null));
const baseOverlayAtom = atom((get) => createTrackOverlay(get(baseSegmentsAtom)));
const tailOverlayAtom = atom((get) => createTrackTailOverlay(listTailSegments(get(liveTrackAtom))));

export const recordingOverlaysAtom = atom((get) => [get(routeOverlayAtom), get(baseOverlayAtom), get(tailOverlayAtom)]);

/** Empty in a free recording. */
export const routeLinesAtom = atom((get) => {
  const boundRoute = get(boundRouteAtom);
  return boundRoute ? [boundRoute.route.geometry] : [];
});

/** The bound route, or else the track so far. */
export const profileLinesAtom = atom((get) => get(get(boundRouteAtom) ? routeLinesAtom : baseSegmentsAtom));

/** Null in a free recording. */
export const routeProgressAtom = atom((get) => {
  const boundRoute = get(boundRouteAtom);
  return boundRoute && readProgress(boundRoute, get(recordingAtom)?.progress ?? null);
});
