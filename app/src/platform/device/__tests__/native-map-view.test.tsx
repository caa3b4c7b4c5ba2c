import { fireEventAsync, render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import { createDotOverlay } from "@/utils/map-style/dot-overlay";

import { NativeMapView } from "../native-map-view";

const POSITION = { lat: 47.1, lon: 9.6 };
const VIEW_STATE = { center: [9.6, 47.1], zoom: 12, bearing: 0, bounds: [9.5, 47, 9.7, 47.2] };

const mockCamera = { setStop: jest.fn() };
const mockMap = {
  getViewState: jest.fn(async () => VIEW_STATE),
  queryRenderedFeatures: jest.fn(),
  project: jest.fn(async () => [10, 20]),
  unproject: jest.fn(async () => [9.6, 47.1]),
};

jest.mock("@maplibre/maplibre-react-native", () => {
  const React = jest.requireActual("react");
  const createComponent = (name, getHandle = () => null) =>
    function MockComponent({ ref, ...props }) {
      React.useImperativeHandle(ref, getHandle);
      return React.createElement(name, { testID: name, ...props });
    };
  return {
    Map: createComponent("Map", () => mockMap),
    Camera: createComponent("Camera", () => mockCamera),
    GeoJSONSource: createComponent("GeoJSONSource"),
    Images: "Images",
    Layer: createComponent("Layer"),
  };
});

function renderMap(props = {}) {
  const ref = createRef();
  const mapStyle = { version: 8, sources: {}, layers: [] };
  render(
    <NativeMapView
      ref={ref}
      mapStyle={mapStyle}
      images={{}}
      overlays={[]}
      initialCamera={{ center: POSITION, zoom: 12 }}
      isInteractive
      {...props}
    />,
  );
  return ref;
}

function emitMapEvent(name, nativeEvent = null) {
  return fireEventAsync(screen.getByTestId("Map"), name, { nativeEvent });
}

async function renderLoadedMap(props) {
  const ref = renderMap(props);
  await emitMapEvent("didFinishLoadingStyle");
  return ref.current;
}

it("opens the camera at the initial position, longitude first", () => {
  renderMap();

  expect(screen.getByTestId("Camera").props.initialViewState).toMatchObject({ center: [9.6, 47.1], zoom: 12 });
});

it("defers a camera move until the style has loaded", async () => {
  renderMap().current.moveCamera({ center: POSITION, zoom: 15 });
  await emitMapEvent("regionDidChange", VIEW_STATE);
  expect(mockCamera.setStop).not.toHaveBeenCalled();

  await emitMapEvent("didFinishLoadingStyle");

  expect(mockCamera.setStop).toHaveBeenCalledWith(expect.objectContaining({ center: [9.6, 47.1], zoom: 15 }));
});

it("defers a projection until the style has loaded", async () => {
  const point = renderMap().current.project(POSITION);
  await emitMapEvent("regionDidChange", VIEW_STATE);
  expect(mockMap.project).not.toHaveBeenCalled();

  await emitMapEvent("didFinishLoadingStyle");

  expect(await point).toEqual({ x: 10, y: 20 });
  expect(mockMap.project).toHaveBeenCalledWith([9.6, 47.1]);
});

it("converts a screen point to a position", async () => {
  const map = await renderLoadedMap();

  expect(await map.unproject({ x: 10, y: 20 })).toEqual(POSITION);
  expect(mockMap.unproject).toHaveBeenCalledWith([10, 20]);
});

it("reports no viewport before the style has loaded", async () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });

  await emitMapEvent("regionDidChange", VIEW_STATE);

  expect(onViewportChange).not.toHaveBeenCalled();
});

it("reports the viewport when the style has loaded", async () => {
  const onViewportChange = jest.fn();

  await renderLoadedMap({ onViewportChange });

  expect(onViewportChange).toHaveBeenCalledWith({ ...VIEW_STATE, center: POSITION });
});

it("reports the viewport after a camera movement", async () => {
  const onViewportChange = jest.fn();
  await renderLoadedMap({ onViewportChange });

  await emitMapEvent("regionDidChange", { ...VIEW_STATE, zoom: 13 });

  expect(onViewportChange).toHaveBeenLastCalledWith({ ...VIEW_STATE, center: POSITION, zoom: 13 });
});

it("reports a press with its position and screen point", async () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  await emitMapEvent("press", { lngLat: [9.6, 47.1], point: [10, 20] });

  expect(onPress).toHaveBeenCalledWith(POSITION, { x: 10, y: 20 });
});

it("reports only the user's camera movements as gestures", async () => {
  const onGestureStart = jest.fn();
  renderMap({ onGestureStart });

  await emitMapEvent("regionWillChange", { userInteraction: false });
  await emitMapEvent("regionWillChange", { userInteraction: true });

  expect(onGestureStart).toHaveBeenCalledTimes(1);
});

it("queries features in a box around the point", async () => {
  const map = await renderLoadedMap();

  await map.queryFeatures({ x: 100, y: 200 }, 10, ["poi"]);

  expect(mockMap.queryRenderedFeatures).toHaveBeenCalledWith(
    [
      [90, 190],
      [110, 210],
    ],
    { layers: ["poi"] },
  );
});

it("mounts an overlay as a GeoJSON source", () => {
  const overlay = createDotOverlay("marker", [{ ...POSITION, color: "red" }]);
  renderMap({ overlays: [overlay] });

  expect(screen.getByTestId("GeoJSONSource").props).toMatchObject({ id: "marker", data: overlay.data });
});

it("inserts each overlay below its own layer of the style, in the order of the overlays", () => {
  renderMap({ overlays: [createDotOverlay("lower", []), createDotOverlay("upper", [])] });

  const anchorIds = screen.getAllByTestId("Layer").map((layer) => layer.props.beforeId);

  expect(new Set(anchorIds).size).toBe(2);
  expect(screen.getByTestId("Map").props.mapStyle.layers.map((layer) => layer.id)).toEqual(anchorIds);
});

it("turns every gesture off for a map that is not interactive", () => {
  renderMap({ isInteractive: false });

  expect(screen.getByTestId("Map").props).toMatchObject({
    dragPan: false,
    touchZoom: false,
    touchRotate: false,
    doubleTapZoom: false,
  });
});
