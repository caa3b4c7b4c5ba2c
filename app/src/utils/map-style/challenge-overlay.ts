import type { MapOverlay, OverlayLayer } from "@/types/map";
import type { Challenge } from "@/types/plan";

import { createOverlay, createPointFeature } from "./features";

const LAYERS: OverlayLayer[] = [
  {
    id: "challenge-marker",
    type: "symbol",
    layout: { "icon-image": "challenge", "icon-allow-overlap": true, "icon-ignore-placement": true },
  },
];

/** A warning sign on each challenge, since a short one vanishes in the route's line. */
export function createChallengeOverlay(challenges: Challenge[]): MapOverlay {
  const features = challenges.map((challenge) => createPointFeature(challenge, { reason: challenge.reason }));
  return createOverlay("challenges", features, LAYERS);
}
