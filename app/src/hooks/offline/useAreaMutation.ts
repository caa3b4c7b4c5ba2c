import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import type { ServiceContext } from "@/services/context";
import { publishAreaChange } from "@/services/offline/download-queue";

/** Changes an offline area, refreshes the screens that show areas, and tells the user of a failure. */
export function useAreaMutation<Input = void>(
  changeArea: (context: ServiceContext, input: Input) => unknown,
): UseMutationResult<unknown, Error, Input> {
  const context = useServiceContext();
  const showToast = useToast();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: async (input: Input) => changeArea(context, input),
    onError: () => showToast(t("common.status.saveFailed")),
    onSettled: () => publishAreaChange(context),
  });
}
