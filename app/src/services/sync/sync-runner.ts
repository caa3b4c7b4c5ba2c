/** Runs one sync at a time and publishes its state. */
import { atom } from "jotai/vanilla";

import type { ServiceContext } from "@/services/context";
import { settingsAtom, updateSettings } from "@/services/settings/settings";
import { createProgressReporter } from "@/utils/task/progress";

import { loadAccount } from "./account-storage";
import { getSyncErrorCode, syncActivityAtom, type SyncActivity } from "./sync-state";
import { synchronizeRecords } from "./synchronize";

const activeRunAtom = atom<{ controller: AbortController; completion: Promise<void> } | null>(null);
const isSyncRequestedAtom = atom(false);

/** Syncs if sync is on. Calls during a running sync cause one more after it. Failures go to `syncStateAtom`. */
export async function requestSync(context: ServiceContext): Promise<void> {
  const { store } = context;
  if (!store.get(settingsAtom).isSyncEnabled) return;
  store.set(isSyncRequestedAtom, true);
  if (!store.get(activeRunAtom)) {
    const controller = new AbortController();
    store.set(activeRunAtom, { controller, completion: runRequestedSyncs(context, controller.signal) });
  }
  await store.get(activeRunAtom)?.completion;
}

/** Resolves once no sync is running. */
export async function abortSync({ store }: ServiceContext): Promise<void> {
  const activeRun = store.get(activeRunAtom);
  activeRun?.controller.abort();
  await activeRun?.completion;
}

async function runRequestedSyncs(context: ServiceContext, signal: AbortSignal): Promise<void> {
  const { store } = context;
  let activity: SyncActivity;
  do {
    store.set(isSyncRequestedAtom, false);
    store.set(syncActivityAtom, { status: "syncing", progress: null });
    activity = await runSync(context, signal);
  } while (store.get(isSyncRequestedAtom) && !signal.aborted);
  store.set(activeRunAtom, null);
  store.set(syncActivityAtom, signal.aborted ? { status: "idle", result: null } : activity);
}

async function runSync(context: ServiceContext, signal: AbortSignal): Promise<SyncActivity> {
  try {
    const account = await loadAccount(context);
    // A device backup restores the settings, but not the secret storage.
    if (!account) return { status: "error", error: "missingAccount" };
    const reportProgress = createProgressReporter(signal, () => {});
    const result = await synchronizeRecords({
      ...context,
      cloud: context.platform.cloudProvider.openStore(account, signal),
      yieldIfDue: () => reportProgress(0),
      onProgress: (progress) => context.store.set(syncActivityAtom, { status: "syncing", progress }),
    });
    await updateSettings(context, { lastSyncAt: Date.now() });
    return { status: "idle", result };
  } catch (error) {
    return { status: "error", error: getSyncErrorCode(error) };
  }
}
