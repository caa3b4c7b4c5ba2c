import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { ServiceContext } from "@/services/context";

import { useServiceContext } from "./useServiceContext";
import { useToast } from "./useToast";

export type ServiceFunction<Input, Result> = (context: ServiceContext, input: Input) => Result | Promise<Result>;

/** Calls `writeData`, tells the user of a failure, and then calls `publishChange` in either case. */
export function useServiceMutation<Input, Result>(
  writeData: ServiceFunction<Input, Result>,
  publishChange: (context: ServiceContext) => unknown,
): UseMutationResult<Result, Error, Input> {
  const context = useServiceContext();
  const showToast = useToast();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: async (input: Input) => writeData(context, input),
    onError: () => showToast(t("common.status.saveFailed")),
    // Not awaited: the refresh may unmount the caller, whose own callbacks would then never run.
    onSettled: () => void publishChange(context),
  });
}
