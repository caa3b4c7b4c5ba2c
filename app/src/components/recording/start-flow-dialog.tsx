import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/dialog/dialog";
import { Text } from "@/components/display/text";
import type { ButtonProps } from "@/components/form/button";
import { Notice } from "@/components/status/notice";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { openAccessSettings } from "@/services/location/location-access";
import {
  acceptDisclosure,
  acceptGapWarning,
  cancelRecordingStart,
  declineDisclosure,
  requestRecordingStart,
  startFlowAtom,
  type StartStep,
} from "@/services/recording/start-flow";
import type { AccessProblem } from "@/types/location";

interface DialogContent {
  title: string;
  message: string;
  buttons: ButtonProps[];
}

/** Asks the question at which the start of a recording is waiting, if any. */
export function StartFlowDialog(): ReactElement | null {
  const { t } = useTranslation();
  const context = useServiceContext();
  const flow = useAtomValue(startFlowAtom);
  if (!flow || flow.step === "pending") return null;
  const { routeId } = flow;
  const cancelStart = (): void => cancelRecordingStart(context);
  const cancelButton: ButtonProps = { label: t("common.actions.cancel"), variant: "text", onPress: cancelStart };

  function createSettingsButton(problem: AccessProblem): ButtonProps {
    return {
      label: t("common.actions.openSettings"),
      onPress() {
        cancelStart();
        void openAccessSettings(context, problem);
      },
    };
  }

  function selectContent(step: Exclude<StartStep, "pending">): DialogContent {
    switch (step) {
      case "disclosure":
        return {
          title: t("recording.disclosure.title"),
          message: t("recording.disclosure.message"),
          buttons: [
            {
              label: t("recording.disclosure.decline"),
              variant: "text",
              onPress: () => declineDisclosure(context, routeId),
            },
            { label: t("recording.disclosure.accept"), onPress: () => void acceptDisclosure(context, routeId) },
          ],
        };
      case "whileUsing":
        return {
          title: t("recording.alerts.whileUsing.title"),
          message: t("recording.gapWarning.message"),
          buttons: [
            {
              label: t("recording.gapWarning.accept"),
              variant: "tonal",
              onPress: () => void acceptGapWarning(context, routeId),
            },
            createSettingsButton("denied"),
          ],
        };
      case "failed":
        return {
          title: t("recording.start.failed"),
          message: t("common.status.saveFailed"),
          buttons: [
            cancelButton,
            { label: t("common.actions.retry"), onPress: () => void requestRecordingStart(context, routeId) },
          ],
        };
      default:
        return {
          title: t(`location.${step}.title`),
          message: t(`location.${step}.recordingMessage`),
          buttons: [cancelButton, createSettingsButton(step)],
        };
    }
  }

  const { title, message, buttons } = selectContent(flow.step);
  return (
    <Dialog title={title} buttons={buttons} onDismiss={cancelStart}>
      <Text color="onSurfaceVariant">{message}</Text>
      {flow.step === "disclosure" && <Notice tone="info" icon="gesture-tap" message={t("recording.disclosure.hint")} />}
    </Dialog>
  );
}
