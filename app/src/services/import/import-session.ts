/** An import lives from `startImport` to `discardImport`, while its preview is open. */
import { atom } from "jotai/vanilla";

import type { ExternalFile } from "@/platform/external-files";
import type { ServiceContext } from "@/services/context";
import { deleteTemporaryDirectory, getTemporaryDirectory } from "@/services/files/temporary-files";
import { getToday } from "@/utils/date/local-date";
import { createRandomId } from "@/utils/record/ids";
import { createProgressReporter } from "@/utils/task/progress";

import { listSelectedCandidates } from "./file-results";
import type { FileResult, ImportSession, ImportSource } from "./import-types";
import { readFiles } from "./read-files";
import { saveCandidates, type SavedRecord } from "./save-candidates";

export const importSessionsAtom = atom<Record<string, ImportSession | undefined>>({});

export interface SaveOutcome {
  records: SavedRecord[];
  /** Unless it is "completed", the files that were not saved remain in the session. */
  status: "completed" | "cancelled" | "failed";
}

/** Starts to read `files` in the background, and returns the id of the session. */
export function startImport(context: ServiceContext, files: ExternalFile[], source: ImportSource): string {
  const importId = createRandomId();
  const controller = new AbortController();
  const session: ImportSession = { source, phase: "reading", fraction: 0, controller, results: [] };
  context.store.set(importSessionsAtom, (sessions) => ({ ...sessions, [importId]: session }));

  const { signal } = controller;
  const batch = {
    source,
    signal,
    today: getToday(),
    directory: getTemporaryDirectory(importId),
    namesByFingerprint: new Map(),
  };
  const reportProgress = createProgressReporter(signal, (fraction) => updateSession(context, importId, { fraction }));
  readFiles(context, batch, files, reportProgress).then(
    (results) => updateSession(context, importId, { phase: "ready", results }),
    // Aborted: a step that was still running may have written files after `discardImport`.
    () => deleteTemporaryDirectory(context, importId),
  );
  return importId;
}

export function editImport(
  context: ServiceContext,
  importId: string,
  editResults: (results: FileResult[]) => FileResult[],
): void {
  updateSession(context, importId, { results: editResults(getSession(context, importId).results) });
}

/** Saves the selected tracks file by file. Each file is saved completely or not at all. */
export async function saveImport(context: ServiceContext, importId: string): Promise<SaveOutcome> {
  const { source, results } = getSession(context, importId);
  const controller = new AbortController();
  const { signal } = controller;
  updateSession(context, importId, { phase: "saving", fraction: 0, controller });
  const reportProgress = createProgressReporter(signal, (fraction) => updateSession(context, importId, { fraction }));

  const outcome: SaveOutcome = { records: [], status: "completed" };
  const unsavedResults = new Set(results);
  for (const [index, result] of results.entries()) {
    const candidates = listSelectedCandidates([result]);
    if (candidates.length === 0) continue;
    try {
      await reportProgress(index / results.length);
      outcome.records.push(...(await saveCandidates(context, candidates, source)));
      unsavedResults.delete(result);
    } catch {
      outcome.status = signal.aborted ? "cancelled" : "failed";
      if (signal.aborted) break;
    }
  }
  if (outcome.status !== "completed")
    updateSession(context, importId, { phase: "ready", results: [...unsavedResults] });
  return outcome;
}

/** Stops the reading or saving, and deletes the session with its files. */
export function discardImport(context: ServiceContext, importId: string): void {
  const { [importId]: session, ...otherSessions } = context.store.get(importSessionsAtom);
  session?.controller.abort();
  context.store.set(importSessionsAtom, otherSessions);
  void deleteTemporaryDirectory(context, importId);
}

function getSession({ store }: ServiceContext, importId: string): ImportSession {
  const session = store.get(importSessionsAtom)[importId];
  if (!session) throw new Error(`No import session has importId ${importId}.`);
  return session;
}

/** Does nothing once the session is discarded. */
function updateSession({ store }: ServiceContext, importId: string, changes: Partial<ImportSession>): void {
  const sessions = store.get(importSessionsAtom);
  const session = sessions[importId];
  if (session) store.set(importSessionsAtom, { ...sessions, [importId]: { ...session, ...changes } });
}
