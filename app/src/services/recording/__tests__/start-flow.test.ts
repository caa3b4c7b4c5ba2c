import { findRecording } from "@/db/recording-repository";
import { createTestContext } from "@/test/context";
import { setDatabaseReadOnly } from "@/test/recording";

import { acceptDisclosure, acceptGapWarning, requestRecordingStart, startFlowAtom } from "../start-flow";

let context;
let location;

beforeEach(async () => {
  context = await createTestContext();
  location = context.platform.location;
});

function getStep() {
  return context.store.get(startFlowAtom)?.step;
}

it("shows the disclosure before the background prompt", async () => {
  await requestRecordingStart(context, null);

  expect(getStep()).toBe("disclosure");
  expect(location.shownPrompts).toEqual(["foreground"]);
});

it("starts once the background permission is granted", async () => {
  await requestRecordingStart(context, null);

  await acceptDisclosure(context, null);

  expect(location.isTracking).toBe(true);
});

it("starts without a dialog when the permission exists", async () => {
  location.setPermission("always");

  await requestRecordingStart(context, null);

  expect(getStep()).toBeUndefined();
  expect(location.isTracking).toBe(true);
});

it("ignores a second tap while the start is pending", async () => {
  location.setPermission("always");

  await Promise.all([requestRecordingStart(context, null), requestRecordingStart(context, null)]);

  expect(getStep()).toBeUndefined();
});

it("starts when notifications are denied", async () => {
  location.setPermission("always");
  context.platform.notifier.isDenied = true;

  await requestRecordingStart(context, null);

  expect(location.isTracking).toBe(true);
});

it.each([
  ["denied", { permission: "denied" }],
  ["approximate", { permission: "always", isPrecise: false }],
  ["servicesOff", { permission: "denied", areServicesEnabled: false }],
])("blocks the recording at the step %s", async (expectedStep, access) => {
  location.setPermission(access.permission);
  Object.assign(location.access, access);

  await requestRecordingStart(context, null);

  expect(getStep()).toBe(expectedStep);
  expect(findRecording(context.db)).toBeNull();
});

it("warns of gaps when the background permission is refused", async () => {
  location.setPermission("whileUsing");

  await acceptDisclosure(context, null);

  expect(getStep()).toBe("whileUsing");
});

it("starts after the gap warning is accepted", async () => {
  location.setPermission("whileUsing");

  await acceptGapWarning(context, null);

  expect(location.isTracking).toBe(true);
});

it("does not start the location task when the recording cannot be stored", async () => {
  location.setPermission("always");
  setDatabaseReadOnly(context, true);

  await requestRecordingStart(context, null);

  expect(getStep()).toBe("failed");
  expect(location.isTracking).toBe(false);
});
