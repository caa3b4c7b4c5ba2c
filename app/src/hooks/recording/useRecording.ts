import { useAtomValue } from "jotai";

import { recordingAtom } from "@/services/recording/recording-store";
import type { Recording } from "@/utils/recording/recording";

/** The running or paused recording. It changes with every sample. */
export function useRecording(): Recording | null {
  return useAtomValue(recordingAtom);
}
