import { useTranslation } from "react-i18next";

import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useConfirmation } from "@/hooks/app/useConfirmation";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";
import { discardRecording, finishRecording, pauseRecording, resumeRecording } from "@/services/recording/recorder";
import { recordingAtom } from "@/services/recording/recording-store";
import { hasPoints } from "@/utils/recording/recording";

export interface RecordingActions {
  pause(): void;
  resume(): void;
  /** Opens Hike Review. Without a recorded point, it offers to discard the recording. */
  finish(): void;
  /** Asks for confirmation first. */
  discard(): void;
}

/** The calling component must stay mounted when the recording ends. */
export function useRecordingActions(): RecordingActions {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();
  const finishMutation = useRecordMutation(finishRecording);
  const discardMutation = useRecordMutation(discardRecording);

  function confirmDiscard(reason: "discard" | "empty"): void {
    askConfirmation({
      title: t(`recording.${reason}.title`),
      message: t(`recording.${reason}.message`),
      confirmLabel: t("common.actions.discard"),
      isDestructive: true,
      onConfirm: () => discardMutation.mutate(),
    });
  }

  function finishHike(): void {
    const recording = context.store.get(recordingAtom);
    if (!recording) return;
    if (!hasPoints(recording)) return confirmDiscard("empty");
    finishMutation.mutate(undefined, { onSuccess: (hikeId) => navigation.navigate("HikeReview", { hikeId }) });
  }

  return {
    pause: () => void pauseRecording(context),
    resume: () => void resumeRecording(context),
    finish: finishHike,
    discard: () => confirmDiscard("discard"),
  };
}
