import type { ServiceContext } from "@/services/context";
import { loadServiceContext } from "@/services/load-context";

import { createStandInPlatform, type StandInPlatform } from "../../dev/stand-ins/stand-in-platform";
import { FakeServer } from "./fake-server";
import { FakeDatePicker, FakeMapView } from "./fake-views";

export type TestContext = ServiceContext & { platform: StandInPlatform; server: FakeServer };

/** A fresh installation on stand-ins: an empty, migrated SQLite database and a fake server. */
export async function createTestContext(overrides: Partial<StandInPlatform> = {}): Promise<TestContext> {
  const server = new FakeServer();
  const platform = {
    ...createStandInPlatform("http://api.test", server.fetch),
    MapView: FakeMapView,
    DatePicker: FakeDatePicker,
    ...overrides,
  };
  return Object.assign(await loadServiceContext(platform), { platform, server });
}
