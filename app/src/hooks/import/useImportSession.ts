import { useAtomValue } from "jotai";

import { useServiceContext } from "@/hooks/app/useServiceContext";
import { editImport, importSessionsAtom } from "@/services/import/import-session";
import type { FileResult, ImportSession } from "@/services/import/import-types";

export type EditResults = (edit: (results: FileResult[]) => FileResult[]) => void;

/** `session` is undefined once the import is discarded. */
export function useImportSession(importId: string): { session: ImportSession | undefined; editResults: EditResults } {
  const context = useServiceContext();
  const session = useAtomValue(importSessionsAtom)[importId];
  return { session, editResults: (edit) => editImport(context, importId, edit) };
}
