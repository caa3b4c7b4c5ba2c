import { atom } from "jotai/vanilla";

import { queryKeys } from "@/constants/query-keys";

import type { ServiceContext } from "./context";

/** Counts the edits made on this device since launch; background jobs subscribe to it. */
export const editCountAtom = atom(0);

/** Call after writing records: refreshes every screen that shows records, and signals the edit. */
export async function publishRecordEdit({ store, queryClient }: ServiceContext): Promise<void> {
  store.set(editCountAtom, (count) => count + 1);
  await queryClient.invalidateQueries({ queryKey: queryKeys.records });
}
