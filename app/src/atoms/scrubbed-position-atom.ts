import { atom } from "jotai";

import type { LatLon } from "@/types/geo";

/** The position under the finger in a route's profile. An atom, so that scrubbing re-renders only the map. */
export const scrubbedPositionAtom = atom<LatLon | null>(null);
