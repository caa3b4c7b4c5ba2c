import type { UseMutationResult } from "@tanstack/react-query";

import { useServiceMutation, type ServiceFunction } from "@/hooks/app/useServiceMutation";
import { publishAreaChange } from "@/services/offline/download-queue";

/** Changes an offline area, refreshes the screens that show areas, and tells the user of a failure. */
export function useAreaMutation<Input = void>(
  changeArea: ServiceFunction<Input, unknown>,
): UseMutationResult<unknown, Error, Input> {
  return useServiceMutation(changeArea, publishAreaChange);
}
