import { fireEventAsync, screen, userEvent, waitFor } from "@testing-library/react-native";

import { toastAtom } from "@/atoms/toast-atom";
import { saveCachedCell } from "@/db/cell-repository";
import { i18next } from "@/i18n";
import { settingsAtom, updateSettings } from "@/services/settings/settings";
import { createTestContext } from "@/test/context";
import { fakeMapHandle } from "@/test/fake-views";
import { ORIGIN } from "@/test/fixtures/geo";
import { CHECKED_SOURCES, createPoi, createZone, UNAVAILABLE_SOURCES } from "@/test/fixtures/map-data";
import { setDatabaseReadOnly } from "@/test/recording";
import { renderScreen } from "@/test/render";

import { MapScreen } from "../map-screen";

const REGION_BOUNDS = [9.47, 47.04, 9.64, 47.27];
const CAMERA = { center: ORIGIN, zoom: 13, bearing: 0 };
const VIEWPORT = { ...CAMERA, bounds: [9.58, 47.08, 9.62, 47.12] };

let context;

async function showViewport(viewport = VIEWPORT) {
  const result = await renderScreen(context, MapScreen);
  await fireEventAsync(await screen.findByTestId("map"), "viewportChange", viewport);
  return result;
}

async function tapOverlay(overlayId) {
  const getFeatures = () => screen.getByTestId("map").props.overlays.find(({ id }) => id === overlayId).data.features;
  await waitFor(() => expect(getFeatures()).not.toEqual([]));
  await fireEventAsync(screen.getByTestId("map"), "press", ORIGIN, { x: 0, y: 0 });
}

async function findInitialCamera() {
  await renderScreen(context, MapScreen);
  return (await screen.findByTestId("map")).props.initialCamera;
}

beforeEach(async () => {
  context = await createTestContext();
  context.server.setHandler("/regions", () => ({ regions: [{ name: "valley", bbox: REGION_BOUNDS }] }));
});

describe("the opening view", () => {
  it("is the last view", async () => {
    await updateSettings(context, { lastMapCamera: CAMERA });

    expect(await findInitialCamera()).toEqual(CAMERA);
  });

  it("is the user's position when there is no last view", async () => {
    context.platform.location.setPermission("always");
    context.platform.location.position = { ...ORIGIN, accuracyM: 5 };

    expect(await findInitialCamera()).toMatchObject({ center: ORIGIN });
  });

  it("spans the server's coverage from south to north when the position is unknown too", async () => {
    expect(await findInitialCamera()).toMatchObject({
      bounds: [expect.closeTo(9.555), 47.04, expect.closeTo(9.555), 47.27],
    });
  });

  it("is stored when the camera moves", async () => {
    await showViewport();

    expect(context.store.get(settingsAtom).lastMapCamera).toEqual(CAMERA);
  });
});

describe("the status notice", () => {
  it("says when the view is outside the coverage", async () => {
    await showViewport({ ...VIEWPORT, bounds: [7, 46, 7.1, 46.1] });

    expect(await screen.findByText("No map for this area")).toBeOnTheScreen();
  });

  it("says when a source of restrictions is unavailable", async () => {
    context.server.setHandler("/zones", () => ({ zones: [], sourceStatuses: UNAVAILABLE_SOURCES }));

    await showViewport();

    expect(await screen.findByText("Restrictions not checked")).toBeOnTheScreen();
  });

  it("says that the restrictions of the view are still loading", async () => {
    let sendResponse;
    const response = new Promise((resolve) => (sendResponse = resolve));
    context.server.setHandler("/zones", () => response);

    await showViewport();

    expect(screen.getByText("Checking restrictions…")).toBeOnTheScreen();
    sendResponse({ zones: [], sourceStatuses: CHECKED_SOURCES });
    await waitFor(() => expect(screen.queryByText("Checking restrictions…")).not.toBeOnTheScreen());
  });

  it("says that restrictions are not checked when their cache cannot be written", async () => {
    setDatabaseReadOnly(context, true);

    await showViewport();

    expect(await screen.findByText("Restrictions not checked")).toBeOnTheScreen();
  });

  it("gives the cache's age when the request fails", async () => {
    saveCachedCell(
      context.db,
      { dataset: "zones", cellId: "38/188" },
      { items: [], checkedAt: Date.UTC(2026, 4, 3, 12) },
    );
    context.server.setHandler("/zones", () => new Response("", { status: 502 }));

    await showViewport();

    expect(await screen.findByText(/as of 3 May 2026/)).toBeOnTheScreen();
  });
});

it("lists every zone under a tap", async () => {
  const zones = [createZone(), createZone({ id: "way/2", name: "Ibex Slope" })];
  context.server.setHandler("/zones", () => ({ zones, sourceStatuses: CHECKED_SOURCES }));
  await showViewport();

  await tapOverlay("zones");

  expect(screen.getByText("Larch Moor")).toBeOnTheScreen();
  expect(screen.getByText("Ibex Slope")).toBeOnTheScreen();
});

it("opens the editor with a tapped POI as the destination", async () => {
  context.server.setHandler("/pois", () => ({ pois: [createPoi()], sourceStatuses: CHECKED_SOURCES }));
  fakeMapHandle.queryFeatures.mockResolvedValueOnce([{ properties: { osmId: "node/1" } }]);
  const { onNavigate } = await showViewport();
  await tapOverlay("pois");

  await userEvent.press(screen.getByRole("button", { name: "Plan a route here" }));

  expect(onNavigate).toHaveBeenCalledWith({
    name: "RouteEditor",
    params: { destination: { ...ORIGIN, name: "Testhorn" } },
  });
});

it("turns a rotated map to north with the compass", async () => {
  await showViewport({ ...VIEWPORT, bearing: 40 });

  await userEvent.press(screen.getByRole("button", { name: "Turn the map to north" }));

  expect(fakeMapHandle.moveCamera).toHaveBeenCalledWith({ center: ORIGIN, bearing: 0 });
});

it("tells the user when the system fails to report the location access", async () => {
  await showViewport();
  jest.spyOn(context.platform.location, "getAccess").mockRejectedValue(new Error("The service is unavailable."));

  await userEvent.press(screen.getByRole("button", { name: "Show my position" }));

  await waitFor(() => expect(context.store.get(toastAtom)).toEqual({ message: i18next.t("location.noPosition") }));
});

describe("following the position", () => {
  beforeEach(async () => {
    context.platform.location.position = { ...ORIGIN, accuracyM: 5 };
    await showViewport();
    await userEvent.press(screen.getByRole("button", { name: "Show my position" }));
    await screen.findByRole("button", { name: "Stop following my position" });
  });

  it("centres the map on the user", async () => {
    await waitFor(() => expect(fakeMapHandle.moveCamera.mock.lastCall[0]).toMatchObject({ center: ORIGIN, zoom: 14 }));
  });

  it("keeps the user below the notices", async () => {
    await fireEventAsync(screen.getByTestId("map-notices"), "layout", {
      nativeEvent: { layout: { width: 280, height: 140 } },
    });

    await waitFor(() => expect(fakeMapHandle.moveCamera.mock.lastCall[0].padding.top).toBeGreaterThan(140));
  });

  it("stops when the user moves the map", async () => {
    await fireEventAsync(screen.getByTestId("map"), "gestureStart");

    expect(screen.getByRole("button", { name: "Show my position" })).toBeOnTheScreen();
  });
});
