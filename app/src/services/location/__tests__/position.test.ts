import { createTestContext } from "@/test/context";
import { ORIGIN } from "@/test/fixtures/geo";

import { findCurrentPosition, findLastKnownPosition } from "../position";

const POSITION = { ...ORIGIN, accuracyM: 5 };

afterEach(() => jest.useRealTimers());

it("finds no last known position without permission, and does not prompt", async () => {
  const context = await createTestContext();
  context.platform.location.position = POSITION;

  expect(await findLastKnownPosition(context)).toBeNull();
  expect(context.platform.location.shownPrompts).toEqual([]);
});

it("finds the current position with permission", async () => {
  const context = await createTestContext();
  context.platform.location.position = POSITION;
  context.platform.location.setPermission("whileUsing");

  expect(await findCurrentPosition(context)).toEqual(POSITION);
});

it("times out after 10 s without a signal", async () => {
  const context = await createTestContext();
  context.platform.location.setPermission("whileUsing");
  jest.useFakeTimers();

  const result = findCurrentPosition(context);
  jest.advanceTimersByTime(10_000);

  expect(await result).toBeNull();
});
