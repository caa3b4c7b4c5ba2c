import { atom, useAtomValue } from "jotai";

import { recordingAtom } from "@/services/recording/recording-store";

const isRecordingAtom = atom((get) => get(recordingAtom) !== null);

/** True from Start to Finish or Discard, pauses included. */
export function useIsRecording(): boolean {
  return useAtomValue(isRecordingAtom);
}
