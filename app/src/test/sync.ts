import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { tracks } from "@/db/schema/hikes";
import { RECORD_TYPES, TABLES_BY_TYPE } from "@/db/sync/entry-repository";
import { CloudError, type CloudAccount, type CloudStore } from "@/platform/cloud-store";
import { updateSettings } from "@/services/settings/settings";
import { saveAccount } from "@/services/sync/account-storage";
import { requestSync } from "@/services/sync/sync-runner";
import { syncStateAtom } from "@/services/sync/sync-state";
import type { RecordEntry } from "@/types/sync";

import { DirectoryCloudStore } from "../../dev/stand-ins/directory-cloud-store";
import { createTestContext, type TestContext } from "./context";

export const ACCOUNT: CloudAccount = {
  serverUrl: "https://cloud.test/",
  rootUrl: "https://cloud.test/",
  username: "hiker",
  password: "secret",
};

/** A call fails before it has an effect, after it has written half of its bytes, or after its whole effect. */
type FailureMode = "before" | "halfway" | "after";

const directories: string[] = [];
afterEach(() => directories.splice(0).forEach((directory) => rmSync(directory, { recursive: true, force: true })));

/** Records the calls that devices make to a directory store, and lets a test intercept them. */
export class TestCloud implements CloudStore {
  /** Direct access, which is neither recorded nor intercepted. */
  readonly files = new DirectoryCloudStore(mkdtempSync(join(tmpdir(), "cairnbook-cloud-")));
  /** Such as "write tracks/ID.json". */
  calls: string[] = [];
  /** Runs before each call, and may make it fail. */
  onCall: (call: string) => FailureMode | void | Promise<void> = () => {};

  constructor() {
    directories.push(this.files.rootDirectory);
  }

  list(path: string) {
    return this.runCall(`list ${path}`, () => this.files.list(path));
  }

  read(path: string) {
    return this.runCall(`read ${path}`, () => this.files.read(path));
  }

  write(path: string, bytes: Uint8Array) {
    return this.runCall(`write ${path}`, (isPartial) =>
      this.files.write(path, isPartial ? truncateBytes(bytes) : bytes),
    );
  }

  delete(path: string) {
    return this.runCall(`delete ${path}`, () => this.files.delete(path));
  }

  /** Runs `handleCall` before the next call that starts with `callPrefix`. */
  interceptOnce(callPrefix: string, handleCall: TestCloud["onCall"]): void {
    this.onCall = (call) => {
      if (!call.startsWith(callPrefix)) return;
      this.onCall = () => {};
      return handleCall(call);
    };
  }

  async listPaths(directory: string): Promise<string[]> {
    return (await this.files.list(directory)).map((file) => `${directory}/${file.name}`).sort();
  }

  private async runCall<Result>(call: string, applyCall: (isPartial: boolean) => Promise<Result>): Promise<Result> {
    this.calls.push(call);
    const failureMode = await this.onCall(call);
    if (!failureMode) return applyCall(false);
    if (failureMode !== "before") await applyCall(failureMode === "halfway");
    throw new CloudError("unreachable");
  }
}

/** A fresh installation on which sync with `cloud` is on. */
export async function createDevice(cloud: CloudStore): Promise<TestContext> {
  const device = await createTestContext({
    cloudProvider: { discoverAccount: async () => ACCOUNT, openStore: () => cloud },
  });
  await saveAccount(device, ACCOUNT);
  await updateSettings(device, { isSyncEnabled: true });
  return device;
}

/** Syncs one device after another. */
export async function syncDevices(...devices: TestContext[]): Promise<void> {
  for (const device of devices) await requestSync(device);
}

export function getSyncState(device: TestContext) {
  return device.store.get(syncStateAtom);
}

export function truncateBytes(bytes: Uint8Array): Uint8Array {
  return bytes.slice(0, bytes.length / 2);
}

export function listEntries({ db }: TestContext): RecordEntry[] {
  return RECORD_TYPES.flatMap((type) => {
    const table = TABLES_BY_TYPE[type];
    return db
      .select()
      .from(table)
      .orderBy(table.id)
      .all()
      .map((record) => ({ type, record }));
  });
}

/** Every record, tombstone, track and photo file of `device`. */
export async function readSnapshot(device: TestContext) {
  const { documents } = device.platform;
  const photoFiles: Record<string, string> = {};
  for (const { path } of await documents.listFiles("photos"))
    photoFiles[path] = String(await documents.readBytes(path));
  return {
    entries: listEntries(device),
    tracks: device.db.select().from(tracks).orderBy(tracks.hikeId).all(),
    photoFiles,
  };
}
