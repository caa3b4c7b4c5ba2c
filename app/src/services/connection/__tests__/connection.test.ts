import { waitFor } from "@testing-library/react-native";

import { fetchCoverage } from "@/api/map-data";
import { createTestContext } from "@/test/context";

import { startConnectionMonitor } from "../connection-monitor";
import { checkConnection, isOnlineAtom } from "../connection-state";

afterEach(() => jest.useRealTimers());

it("goes offline after any request fails", async () => {
  const context = await createTestContext();
  context.platform.connectivity.setAirplaneMode(true);

  await fetchCoverage(context.api).catch(() => null);

  await waitFor(() => expect(context.store.get(isOnlineAtom)).toBe(false));
});

it("counts a server that does not answer within 4 s as offline", async () => {
  const context = await createTestContext();
  context.server.setHandler("/health", () => new Promise(() => {}));
  jest.useFakeTimers();

  const result = checkConnection(context);
  await jest.advanceTimersByTimeAsync(4000);

  expect(await result).toBe(false);
});

it("goes online when the network returns", async () => {
  const context = await createTestContext();
  context.platform.connectivity.setAirplaneMode(true);
  const stopMonitor = startConnectionMonitor(context);
  await checkConnection(context);

  context.platform.connectivity.setAirplaneMode(false);

  await waitFor(() => expect(context.store.get(isOnlineAtom)).toBe(true));
  stopMonitor();
});
