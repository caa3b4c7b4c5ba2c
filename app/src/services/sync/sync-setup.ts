import { resetCloudIndex } from "@/db/sync/cloud-index-repository";
import type { CloudAccount, CloudCredentials } from "@/platform/cloud-store";
import type { ServiceContext } from "@/services/context";
import { updateSettings } from "@/services/settings/settings";
import { encodeJsonFile } from "@/utils/sync/json-file";

import { saveAccount } from "./account-storage";
import { abortSync, requestSync } from "./sync-runner";

const PROBE_PATH = "connection-test.json";

/** Signs in, then writes and deletes a small file. Stores nothing on the phone. Throws CloudError. */
export async function testConnection(
  { platform }: ServiceContext,
  credentials: CloudCredentials,
): Promise<CloudAccount> {
  const account = await platform.cloudProvider.discoverAccount(credentials);
  const cloud = platform.cloudProvider.openStore(account);
  await cloud.write(PROBE_PATH, encodeJsonFile("{}"));
  await cloud.delete(PROBE_PATH);
  return account;
}

/** Replaces the stored account, and turns sync on. */
export async function connectAccount(context: ServiceContext, account: CloudAccount): Promise<void> {
  await replaceAccount(context, account);
  await enableSync(context);
}

/** The records on the phone and the files in the cloud stay. */
export function removeAccount(context: ServiceContext): Promise<void> {
  return replaceAccount(context, null);
}

export async function enableSync(context: ServiceContext): Promise<void> {
  // A run that is still ending after `disableSync` would discard the request.
  await abortSync(context);
  // Awaiting it first would show the status "idle" before any sync has run.
  const settingsUpdate = updateSettings(context, { isSyncEnabled: true });
  void requestSync(context);
  await settingsUpdate;
}

export async function disableSync(context: ServiceContext): Promise<void> {
  await Promise.all([updateSettings(context, { isSyncEnabled: false }), abortSync(context)]);
}

async function replaceAccount(context: ServiceContext, account: CloudAccount | null): Promise<void> {
  await disableSync(context);
  resetCloudIndex(context.db);
  await saveAccount(context, account);
  await updateSettings(context, { lastSyncAt: null });
}
