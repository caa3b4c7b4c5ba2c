import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/dialog/dialog";
import { Text } from "@/components/display/text";
import type { RecordingActions } from "@/hooks/recording/useRecordingActions";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { Recording } from "@/utils/recording/recording";

import { RecordingFigures } from "./recording-figures";

interface Props {
  recording: Recording;
  actions: RecordingActions;
}

/** Offers Resume and Finish after the process was killed during a recording. */
export function RecoveryDialog({ recording, actions }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isDismissed, setIsDismissed] = useState(false);
  if (recording.interruptedAt === null || isDismissed) return null;

  function finishHike(): void {
    setIsDismissed(true);
    actions.finish();
  }

  return (
    <Dialog
      title={t("recording.recovery.title")}
      onDismiss={() => setIsDismissed(true)}
      buttons={[
        { label: t("recording.actions.finish"), variant: "tonal", onPress: finishHike },
        { label: t("recording.actions.resume"), variant: "record", onPress: actions.resume },
      ]}
    >
      <Text color="onSurfaceVariant">
        {t("recording.recovery.message", { time: formatter.formatDateTime(recording.interruptedAt) })}
      </Text>
      <RecordingFigures recording={recording} variant="figure" />
    </Dialog>
  );
}
