import { createTestContext } from "@/test/context";

import { loadSettings, settingsAtom, updateSettings } from "../settings";

it("starts with both alerts on and a threshold of 100 m", async () => {
  const { store } = await createTestContext();

  expect(store.get(settingsAtom)).toMatchObject({ weatherOn: true, offRouteOn: true, offRouteThresholdM: 100 });
});

it("keeps a change across a restart", async () => {
  const context = await createTestContext();
  await updateSettings(context, { units: "imperial" });

  const { store } = await createTestContext({ settingsStorage: context.platform.settingsStorage });

  expect(store.get(settingsAtom).units).toBe("imperial");
});

it("resets an invalid field and keeps the others", async () => {
  const context = await createTestContext();
  await context.platform.settingsStorage.setItem("settings", '{"units":"imperial","offRouteThresholdM":5000}');

  await loadSettings(context);

  expect(context.store.get(settingsAtom)).toMatchObject({ units: "imperial", offRouteThresholdM: 100 });
});
