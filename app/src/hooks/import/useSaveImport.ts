import { useTranslation } from "react-i18next";

import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useToast } from "@/hooks/app/useToast";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";
import { saveImport, type SaveOutcome } from "@/services/import/import-session";

import { useTargetSummary } from "./useTargetSummary";

/** Returns a function that saves the selected tracks, and then opens the only one or leaves the preview. */
export function useSaveImport(importId: string): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const summarizeTargets = useTargetSummary();

  function reportOutcome({ records, status }: SaveOutcome): void {
    if (records.length > 0) showToast(t(`gpx.saved.${status}`, { summary: summarizeTargets(records) }));
    else if (status === "failed") showToast(t("common.status.saveFailed"));
  }

  function leavePreview({ records, status }: SaveOutcome): void {
    if (status !== "completed") return;
    if (records.length !== 1) navigation.pop();
    else if (records[0].target === "hike") navigation.replace("HikeDetail", { hikeId: records[0].id });
    else navigation.replace("RouteDetail", { routeId: records[0].id });
  }

  const { mutate } = useRecordMutation(async (context) => {
    const outcome = await saveImport(context, importId);
    // Reported here, so that a user who has left the preview still learns what was saved.
    reportOutcome(outcome);
    return outcome;
  });
  return () => mutate(undefined, { onSuccess: leavePreview });
}
