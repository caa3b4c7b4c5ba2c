import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import type { ServiceContext } from "@/services/context";
import { publishRecordEdit } from "@/services/record-changes";

/** Writes the user's records, refreshes every screen that shows them, and tells the user of a failure. */
export function useRecordMutation<Input = void, Result = void>(
  writeRecords: (context: ServiceContext, input: Input) => Result | Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const context = useServiceContext();
  const showToast = useToast();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: async (input: Input) => writeRecords(context, input),
    onError: () => showToast(t("common.status.saveFailed")),
    // Not awaited: the refresh may unmount the caller, whose own callbacks would then never run.
    onSettled: () => void publishRecordEdit(context),
  });
}
