import { act, screen, userEvent } from "@testing-library/react-native";
import { AppState } from "react-native";

import { MINUTE_MS } from "@/constants/time";
import { useZoneCheck } from "@/hooks/map-data/useZoneCheck";
import { startQueryFocusTracking } from "@/services/foreground";
import { createTestContext } from "@/test/context";
import { createPoint } from "@/test/fixtures/geo";
import { CHECKED_SOURCES, createZone, UNAVAILABLE_SOURCES } from "@/test/fixtures/map-data";
import { renderElement } from "@/test/render";

import { ZoneWarnings } from "../zone-warnings";

const LINES = [[createPoint(-500), createPoint(500)]];
const WINTER_ZONE = createZone({ seasons: [{ start: "12-15", end: "04-15" }] });

function RouteWarnings({ date }) {
  return <ZoneWarnings check={useZoneCheck(LINES, date)} subject="route" />;
}

async function renderWarnings(date, zones, sourceStatuses = CHECKED_SOURCES) {
  const context = await createTestContext();
  context.server.setHandler("/zones", () => ({ zones, sourceStatuses }));
  await renderElement(context, <RouteWarnings date={date} />);
  return context;
}

it("names a crossed zone that is valid on the date", async () => {
  await renderWarnings("2027-01-10", [WINTER_ZONE]);

  expect(await screen.findByText("Larch Moor")).toBeOnTheScreen();
});

it("reports no restrictions when the crossed zone is out of season", async () => {
  await renderWarnings("2027-07-10", [WINTER_ZONE]);

  expect(await screen.findByText("No known restrictions on 10 Jul 2027")).toBeOnTheScreen();
});

it("does not report a clear route when a source is unavailable", async () => {
  await renderWarnings("2027-07-10", [], UNAVAILABLE_SOURCES);

  expect(await screen.findByText("Restrictions not checked")).toBeOnTheScreen();
  expect(screen.queryByText(/No known restrictions/)).toBeNull();
});

it("checks again on Retry", async () => {
  const context = await renderWarnings("2027-01-10", [], UNAVAILABLE_SOURCES);
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  context.server.setHandler("/zones", () => ({ zones: [WINTER_ZONE], sourceStatuses: CHECKED_SOURCES }));

  await userEvent.press(retryButton);

  expect(await screen.findByText("Larch Moor")).toBeOnTheScreen();
});

it("shows the rule and the period under Details", async () => {
  await renderWarnings("2027-01-10", [WINTER_ZONE]);

  await userEvent.press(await screen.findByRole("button", { name: "Details" }));

  expect(screen.getByText("Stay on the paths")).toBeOnTheScreen();
  expect(screen.getByText("15 December – 15 April")).toBeOnTheScreen();
});

describe("an incomplete check", () => {
  let context;
  let changeAppState;

  beforeEach(async () => {
    jest.useFakeTimers();
    startQueryFocusTracking();
    changeAppState = jest.mocked(AppState.addEventListener).mock.lastCall[1];
    context = await renderWarnings("2027-01-10", [], UNAVAILABLE_SOURCES);
    await screen.findByText("Restrictions not checked");
    context.server.setHandler("/zones", () => ({ zones: [WINTER_ZONE], sourceStatuses: CHECKED_SOURCES }));
  });

  afterEach(async () => {
    await screen.unmountAsync();
    changeAppState("active");
    jest.useRealTimers();
  });

  it("is repeated after a minute", async () => {
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(await screen.findByText("Larch Moor")).toBeOnTheScreen();
  });

  it("is not repeated in the background", async () => {
    changeAppState("background");

    await act(() => jest.advanceTimersByTimeAsync(5 * MINUTE_MS));

    expect(context.server.listRequestUrls("/zones")).toHaveLength(1);
  });

  it("is repeated on the return to the foreground", async () => {
    changeAppState("background");

    await act(async () => changeAppState("active"));

    expect(await screen.findByText("Larch Moor")).toBeOnTheScreen();
  });
});
