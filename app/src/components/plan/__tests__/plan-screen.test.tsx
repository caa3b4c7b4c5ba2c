import { act, screen, waitFor } from "@testing-library/react-native";

import { HOUR_MS } from "@/constants/time";
import { saveRoute } from "@/db/route-repository";
import { createTestContext } from "@/test/context";
import { CHECKED_SOURCES, createZone, UNAVAILABLE_SOURCES } from "@/test/fixtures/map-data";
import { createRoute } from "@/test/fixtures/routes";
import { renderScreen } from "@/test/render";

import { PlanScreen } from "../plan-screen";

async function renderList({ restrictionHits = [], zones = [], sourceStatuses = CHECKED_SOURCES }) {
  const context = await createTestContext();
  context.server.setHandler("/zones", () => ({ zones, sourceStatuses }));
  saveRoute(context.db, createRoute({ plannedDate: "2020-07-10", restrictionHits }));
  await renderScreen(context, PlanScreen);
  await screen.findByText("Valley route");
}

afterEach(() => jest.useRealTimers());

test("a card marks a closure that began after the route was saved", async () => {
  await renderList({ zones: [createZone({ validFrom: "2021-01-01" })] });

  expect(await screen.findByText("Restriction")).toBeOnTheScreen();
});

test("a card drops the mark of a closure that has ended", async () => {
  const zone = createZone({ validTo: "2020-12-31" });

  await renderList({ restrictionHits: [zone.id], zones: [zone] });

  await waitFor(() => expect(screen.queryByText("Restriction")).not.toBeOnTheScreen());
});

test("a card says when its restrictions could not be checked", async () => {
  await renderList({ sourceStatuses: UNAVAILABLE_SOURCES });

  expect(await screen.findByText("Not checked")).toBeOnTheScreen();
});

test("a card that stays on screen is checked again after midnight", async () => {
  jest.useFakeTimers({ now: new Date(2026, 11, 14, 23, 50) });
  await renderList({ zones: [createZone({ validFrom: "2026-12-15" })] });

  await act(() => jest.advanceTimersByTimeAsync(HOUR_MS / 4));

  expect(await screen.findByText("Restriction")).toBeOnTheScreen();
});
