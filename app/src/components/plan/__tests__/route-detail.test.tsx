import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { listRoutes, saveRoute } from "@/db/route-repository";
import { createTestContext } from "@/test/context";
import { createPoint } from "@/test/fixtures/geo";
import { CHECKED_SOURCES, createZone } from "@/test/fixtures/map-data";
import { createRoute } from "@/test/fixtures/routes";
import { renderScreen } from "@/test/render";

import { RouteDetailScreen } from "../detail/route-detail-screen";

const WINTER_ZONE = createZone({ seasons: [{ start: "12-15", end: "04-15" }] });

async function renderDetail(overrides = {}, zones = []) {
  const context = await createTestContext();
  context.server.setHandler("/zones", () => ({ zones, sourceStatuses: CHECKED_SOURCES }));
  const route = createRoute({ plannedDate: "2099-01-10", ...overrides });
  saveRoute(context.db, route);
  const { navigationRef } = await renderScreen(context, RouteDetailScreen, { routeId: route.id });
  await screen.findByRole("heading", { name: route.name });
  return { ...context, navigationRef };
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

test("a new planned date checks the zones again", async () => {
  await renderDetail({}, [WINTER_ZONE]);
  await screen.findByText("Larch Moor");

  fireEvent(screen.getByLabelText("Planned date"), "change", "2099-07-10");

  expect(await screen.findByText("No known restrictions on 10 Jul 2099")).toBeOnTheScreen();
});

test("a route whose date has passed is checked for today", async () => {
  await renderDetail({ plannedDate: "2020-07-10" }, [createZone({ validFrom: "2021-01-01" })]);

  expect(await screen.findByText("Larch Moor")).toBeOnTheScreen();
  expect(screen.getByText("The planned date has passed")).toBeOnTheScreen();
});

test("a route without elevations gives the sunset but no latest start", async () => {
  await renderDetail({ geometry: [createPoint(0), createPoint(2000)] });

  expect(screen.getByText(/^Sunset at/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Start by/)).not.toBeOnTheScreen();
});

test("a route without elevations says that its duration is too short", async () => {
  await renderDetail({ geometry: [createPoint(0), createPoint(2000)] });

  expect(screen.getByText("The climb is unknown")).toBeOnTheScreen();
});

test("a route that leaves the elevation data says that its climb is incomplete", async () => {
  await renderDetail({ geometry: [createPoint(0, 0, 1000), createPoint(1000, 0, 1100), createPoint(2000)] });

  expect(screen.getByText("Part of the climb is unknown")).toBeOnTheScreen();
});

test("a route is exported through the share sheet", async () => {
  const { platform } = await renderDetail();

  await pressButton("Export GPX");

  await waitFor(() => expect(platform.sharing.sharedFiles).toHaveLength(1));
});

test("a route can be renamed", async () => {
  await renderDetail();
  await pressButton("More actions");
  await pressButton("Rename");
  fireEvent.changeText(screen.getByLabelText("Name"), "Ridge route");

  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Ridge route" })).toBeOnTheScreen();
});

test("a route is deleted only after a confirmation", async () => {
  const { db, navigationRef } = await renderDetail();
  await pressButton("More actions");
  await pressButton("Delete");
  expect(listRoutes(db)).toHaveLength(1);

  await pressButton("Delete");

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe("Previous"));
  expect(listRoutes(db)).toEqual([]);
});
