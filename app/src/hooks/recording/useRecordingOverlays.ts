import { useAtomValue } from "jotai";

import { recordingOverlaysAtom } from "@/atoms/recording-atoms";
import type { MapOverlay } from "@/types/map";

/** The bound route and the live track. The list has a fixed length; without a recording its overlays are empty. */
export function useRecordingOverlays(): MapOverlay[] {
  return useAtomValue(recordingOverlaysAtom);
}
