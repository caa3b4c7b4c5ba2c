import { listRecordedPoints } from "@/db/recording-repository";
import { saveRoute } from "@/db/route-repository";
import { createLocationTask } from "@/services/recording/location-task";
import { startRecording } from "@/services/recording/recorder";
import { splitIntoSegments } from "@/utils/recording/live-track";

import { GpsSimulator } from "../../dev/stand-ins/gps-simulator";
import { createTestContext, type TestContext } from "./context";
import { START_TIME } from "./fixtures/geo";
import { createForecast } from "./fixtures/recording";
import { createRoute } from "./fixtures/routes";

/** Starts a recording at START_TIME on the default route, with the real location task and calm weather. */
export async function startTestRecording({ isBound = true } = {}) {
  const context = await createTestContext();
  const { location } = context.platform;
  const route = createRoute();
  location.time = START_TIME;
  location.setPermission("always");
  location.defineTask(createLocationTask(context.platform));
  context.server.setHandler("/weather", () => createForecast());
  saveRoute(context.db, route);
  await startRecording(context, isBound ? route.id : null);
  return { context, route, simulator: new GpsSimulator(location, route.geometry) };
}

/** Simulates a kill: the new process shares only the database and the phone's own state with the old one. */
export async function restartProcess({ platform, db, server }: TestContext): Promise<TestContext> {
  const context = await createTestContext({ ...platform, openDatabase: async () => db });
  platform.location.defineTask(createLocationTask(context.platform));
  return Object.assign(context, { server });
}

export function listStoredSegments({ db }: TestContext) {
  return splitIntoSegments(listRecordedPoints(db));
}

export function listNotifications({ platform }: TestContext, id: string) {
  return platform.notifier.history.filter((notification) => notification.id === id);
}

export function setDatabaseReadOnly({ db }: TestContext, isReadOnly: boolean): void {
  db.run(`PRAGMA query_only = ${isReadOnly}`);
}
