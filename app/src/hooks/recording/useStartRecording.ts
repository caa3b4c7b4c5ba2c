import { useTranslation } from "react-i18next";

import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useConfirmation } from "@/hooks/app/useConfirmation";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { bindRoute } from "@/services/recording/recorder";
import { recordingAtom } from "@/services/recording/recording-store";
import { requestRecordingStart } from "@/services/recording/start-flow";

/**
 * Returns a function that opens the Map tab and starts a recording there, after any prompts. `routeId` is null for a
 * free recording. During a recording, it offers to follow the route instead.
 */
export function useStartRecording(): (routeId: string | null) => void {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();

  return (routeId) => {
    navigation.navigate("MapTab", { screen: "MapHome", pop: true });
    const recording = context.store.get(recordingAtom);
    if (!recording) {
      void requestRecordingStart(context, routeId);
    } else if (routeId !== null && routeId !== recording.routeId) {
      askConfirmation({
        title: t("recording.switchRoute.title"),
        message: t("recording.switchRoute.message"),
        confirmLabel: t("recording.switchRoute.confirm"),
        onConfirm: () => bindRoute(context, routeId),
      });
    }
  };
}
