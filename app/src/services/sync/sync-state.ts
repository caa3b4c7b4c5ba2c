import { atom } from "jotai/vanilla";

import { CloudError, type CloudErrorCode } from "@/platform/cloud-store";
import { settingsAtom } from "@/services/settings/settings";
import { NewerFormatError } from "@/utils/sync/json-file";

import type { TransferProgress } from "./sync-session";
import type { SyncResult } from "./synchronize";

export type SyncErrorCode = CloudErrorCode | "newerFormat" | "missingAccount" | "localFailure";

export type SyncActivity =
  | { status: "idle"; result: SyncResult | null }
  | { status: "syncing"; progress: TransferProgress | null }
  | { status: "error"; error: SyncErrorCode };

type SyncState = (SyncActivity | { status: "off" }) & { enabled: boolean; lastSyncAt: number | null };

export const syncActivityAtom = atom<SyncActivity>({ status: "idle", result: null });

export const syncStateAtom = atom((get): SyncState => {
  const { isSyncEnabled: enabled, lastSyncAt } = get(settingsAtom);
  return { ...(enabled ? get(syncActivityAtom) : { status: "off" }), enabled, lastSyncAt };
});

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof CloudError) return error.code;
  return error instanceof NewerFormatError ? "newerFormat" : "localFailure";
}
