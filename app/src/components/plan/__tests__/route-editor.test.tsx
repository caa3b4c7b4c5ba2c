import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { findRoute, listRoutes, saveRoute } from "@/db/route-repository";
import { checkConnection } from "@/services/connection/connection-state";
import { createTestContext } from "@/test/context";
import { createPoint } from "@/test/fixtures/geo";
import { createRoute } from "@/test/fixtures/routes";
import { renderScreen } from "@/test/render";

import { RouteEditorScreen } from "../editor/route-editor-screen";

let context;
let routeRequests;

/** A straight line through the waypoints. */
function createResponse({ waypoints }, overrides = {}) {
  const geometry = waypoints.map((waypoint) => ({ ...waypoint, ele: 1000 }));
  const snappedWaypoints = waypoints.map((waypoint, geometryIdx) => ({ ...waypoint, geometryIdx, snapDistanceM: 0 }));
  return { ...createRoute({ geometry }), snappedWaypoints, harderAlternative: null, ...overrides };
}

function createRefusal(body, status = 422) {
  return Response.json({ message: "Refused.", ...body }, { status });
}

function setRouter(answerRequest) {
  context.server.setHandler("/route", async (request) => {
    const body = await request.json();
    routeRequests.push({ ...body, signal: request.signal });
    return answerRequest(body);
  });
}

async function renderEditor(params) {
  const result = await renderScreen(context, RouteEditorScreen, params);
  const layout = { width: 390, height: 750 };
  fireEvent(await screen.findByTestId("route-editor"), "layout", { nativeEvent: { layout } });
  return result;
}

async function tapMap(...eastingsM) {
  for (const eastM of eastingsM) {
    const { lat, lon } = createPoint(eastM);
    await act(async () => screen.getByTestId("map").props.onPress({ lat, lon }, { x: 0, y: 0 }));
  }
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

function countMarkers() {
  const overlay = screen.getByTestId("map").props.overlays.find(({ id }) => id === "waypoints");
  return overlay.data.features.filter(({ geometry }) => geometry.type === "Point").length;
}

beforeEach(async () => {
  context = await createTestContext();
  routeRequests = [];
  setRouter(createResponse);
});

test("a newer edit cancels the older request", async () => {
  setRouter((body) => (body.waypoints.length === 2 ? new Promise(() => {}) : createResponse(body)));
  await renderEditor();
  await tapMap(0, 2000);
  await waitFor(() => expect(routeRequests).toHaveLength(1));

  await tapMap(3000);

  expect(await screen.findByLabelText("Distance: 3.0 km")).toBeOnTheScreen();
  expect(routeRequests[0].signal.aborted).toBe(true);
});

test("an outdated route cannot be saved", async () => {
  setRouter((body) => (body.waypoints.length === 2 ? createResponse(body) : new Promise(() => {})));
  await renderEditor();
  await tapMap(0, 2000);
  await screen.findByLabelText("Distance: 2.0 km");

  await tapMap(3000);

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("undo restores the previous route without a request", async () => {
  await renderEditor();
  await tapMap(0, 2000);
  await screen.findByLabelText("Distance: 2.0 km");
  await tapMap(3000);
  await screen.findByLabelText("Distance: 3.0 km");

  await pressButton("Undo");

  expect(screen.getByLabelText("Distance: 2.0 km")).toBeOnTheScreen();
  expect(routeRequests).toHaveLength(2);
});

test.each([
  ["no_path", 422, "No path connects these points"],
  ["too_far_from_path", 422, "Point 2 is too far from a path"],
  ["outside_coverage", 422, "Point 2 is outside the mapped area"],
  ["route_too_long", 422, "This route is too long"],
  ["rate_limited", 429, "Routing needs a connection"],
  ["database_unavailable", 503, "Routing needs a connection"],
])("the refusal %s has its message and keeps the waypoints", async (code, status, expectedText) => {
  setRouter(() => createRefusal({ code, waypointIndex: 1 }, status));
  await renderEditor();

  await tapMap(0, 2000);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(countMarkers()).toBe(2);
});

test("Retry routes the kept waypoints", async () => {
  setRouter(() => Promise.reject(new TypeError("Network request failed")));
  await renderEditor();
  await tapMap(0, 2000);
  await screen.findByText("Routing needs a connection");
  setRouter(createResponse);

  await pressButton("Retry");

  expect(await screen.findByLabelText("Distance: 2.0 km")).toBeOnTheScreen();
});

test("routing resumes when the connection returns", async () => {
  await renderEditor();
  context.platform.connectivity.setAirplaneMode(true);
  await tapMap(0, 2000);
  await screen.findByText("Routing needs a connection");
  await screen.findByText(/^Offline/);

  context.platform.connectivity.setAirplaneMode(false);
  await act(() => checkConnection(context));

  expect(await screen.findByLabelText("Distance: 2.0 km")).toBeOnTheScreen();
});

test.each([
  ["blocks the way", () => createRefusal({ code: "grade_limit", requiredGrade: "T4" })],
  ["forces a long detour", (body) => createResponse(body, { harderAlternative: { grade: "T4", distanceM: 800 } })],
])("a maximum grade that %s offers the grade that is needed", async (_, answerAtT3) => {
  setRouter((body) => (body.maxGrade === "T4" ? createResponse(body, { distanceM: 800 }) : answerAtT3(body)));
  await renderEditor();
  await tapMap(0, 2000);

  await pressButton("Allow T4");

  expect(await screen.findByLabelText("Distance: 800 m")).toBeOnTheScreen();
});

test("only a snap of over 50 m is pointed out", async () => {
  setRouter((body) => {
    const response = createResponse(body);
    response.snappedWaypoints[0].snapDistanceM = 50;
    response.snappedWaypoints[1].snapDistanceM = 51;
    return response;
  });
  await renderEditor();

  await tapMap(0, 2000);

  expect(await screen.findByText("Point 2 is 51 m from the path")).toBeOnTheScreen();
});

test("a route to a given destination can start from the user's position", async () => {
  context.platform.location.position = { lat: 47.11, lon: 9.61, accuracyM: 5 };
  await renderEditor({ destination: { lat: 47.1, lon: 9.6, name: "Testhorn" } });

  await pressButton("Start from my position");

  await screen.findByLabelText(/^Distance/);
  expect(routeRequests[0].waypoints).toEqual([
    { lat: 47.11, lon: 9.61 },
    { lat: 47.1, lon: 9.6 },
  ]);
});

test("a destination without a start can be deleted on the map", async () => {
  const destination = { lat: 47.1, lon: 9.6, name: "Testhorn" };
  await renderEditor({ destination });
  const viewport = { center: destination, zoom: 13, bearing: 0, bounds: [9.58, 47.08, 9.62, 47.12] };
  fireEvent(screen.getByTestId("map"), "viewportChange", viewport);
  fireEvent(await screen.findByRole("button", { name: /2.*Testhorn/ }), "accessibilityAction");

  await pressButton("Delete");

  expect(countMarkers()).toBe(0);
});

test("the waypoint list deletes a waypoint", async () => {
  await renderEditor();
  await tapMap(0, 2000, 3000);
  await pressButton("Show route options and details");

  await pressButton("Delete point 1");

  expect(await screen.findByLabelText("Distance: 1.0 km")).toBeOnTheScreen();
});

test("a 51st waypoint is refused", async () => {
  const waypoints = Array.from({ length: 50 }, (_, order) => ({ ...createPoint(order * 100), order, kind: "start" }));
  const route = createRoute({ waypoints });
  saveRoute(context.db, route);
  await renderEditor({ routeId: route.id });

  await tapMap(9000);

  expect(await screen.findByText("A route can have at most 50 points.")).toBeOnTheScreen();
  expect(countMarkers()).toBe(50);
});

test("saving an edited route replaces it", async () => {
  const route = createRoute();
  saveRoute(context.db, route);
  const { navigationRef } = await renderEditor({ routeId: route.id });
  await pressButton("Show route options and details");
  await userEvent.press(screen.getByRole("switch", { name: "Round trip" }));

  await pressButton("Save");

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe("Previous"));
  expect(routeRequests.at(-1).roundTrip).toBe(true);
  expect(listRoutes(context.db)).toMatchObject([
    { id: route.id, name: route.name, createdAt: route.createdAt, isRoundTrip: true },
  ]);
});

test("saving an edited import keeps the original", async () => {
  const route = createRoute({ source: "imported" });
  saveRoute(context.db, route);
  const { onNavigate } = await renderEditor({ routeId: route.id });
  await pressButton("Save");
  await screen.findByText("Save route");

  await pressButton("Save");

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(listRoutes(context.db).map(({ name }) => name)).toEqual(["Valley route (copy)", "Valley route"]);
  expect(findRoute(context.db, route.id).geometry).toEqual(route.geometry);
});

test("leaving with unsaved edits asks first", async () => {
  const { navigationRef } = await renderEditor();
  await tapMap(0);

  await pressButton("Back");
  expect(navigationRef.getCurrentRoute().name).toBe("Current");

  await pressButton("Discard");
  expect(navigationRef.getCurrentRoute().name).toBe("Previous");
});
