import type { UseMutationResult } from "@tanstack/react-query";

import { useServiceMutation, type ServiceFunction } from "@/hooks/app/useServiceMutation";
import { publishRecordEdit } from "@/services/record-changes";

/** Writes the user's records, refreshes every screen that shows them, and tells the user of a failure. */
export function useRecordMutation<Input = void, Result = void>(
  writeRecords: ServiceFunction<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  return useServiceMutation(writeRecords, publishRecordEdit);
}
