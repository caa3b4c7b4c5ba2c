import type { ReactElement } from "react";

import { useRecording } from "@/hooks/recording/useRecording";
import { useRecordingActions } from "@/hooks/recording/useRecordingActions";

import { RecordButton } from "./record-button";
import { RecordingPanel } from "./recording-panel";
import { RecoveryDialog } from "./recovery-dialog";
import { StartFlowDialog } from "./start-flow-dialog";

/** The bottom edge of the Map tab: the Record button, or the panel during a recording. */
export function RecordingControls(): ReactElement {
  const recording = useRecording();
  const actions = useRecordingActions();
  return (
    <>
      {recording ? <RecordingPanel recording={recording} actions={actions} /> : <RecordButton />}
      {recording && <RecoveryDialog recording={recording} actions={actions} />}
      <StartFlowDialog />
    </>
  );
}
