import { useAtomValue } from "jotai";

import { boundRouteAtom } from "@/services/recording/recording-store";
import type { IndexedRoute } from "@/utils/recording/indexed-route";

/** The route that the active recording follows. */
export function useBoundRoute(): IndexedRoute | null {
  return useAtomValue(boundRouteAtom);
}
