import { createTestContext } from "@/test/context";
import { ORIGIN } from "@/test/fixtures/geo";
import { createFix } from "@/test/fixtures/recording";

import { findCurrentPosition, findLastKnownPosition, subscribeToLivePosition } from "../position";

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

describe("the live position", () => {
  let location;
  const listener = jest.fn();

  beforeEach(async () => {
    const context = await createTestContext();
    location = context.platform.location;
    location.setPermission("whileUsing");
    jest.useFakeTimers();
    subscribeToLivePosition(context, listener);
    await location.emitFixes([createFix(0)]);
  });

  it("is stale after 60 s without an update", () => {
    jest.advanceTimersByTime(60_000);

    expect(listener.mock.lastCall[0]).toMatchObject({ ...ORIGIN, isStale: true });
  });

  it("stays current while the user stands still with a signal", async () => {
    jest.advanceTimersByTime(50_000);
    await location.emitFixes([createFix(50)]);
    jest.advanceTimersByTime(50_000);

    expect(listener.mock.lastCall[0].isStale).toBe(false);
  });
});
