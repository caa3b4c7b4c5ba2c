import type { ReactElement } from "react";

import { useRecording } from "@/hooks/recording/useRecording";

import { AlertNotice } from "./alert-notice";

/** The one floating alert at the top of the map. Renders nothing without a recording. */
export function RecordingNotices(): ReactElement | null {
  const recording = useRecording();
  return recording && <AlertNotice recording={recording} />;
}
