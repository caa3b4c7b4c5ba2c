import { fireEventAsync, render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import { createDotOverlay } from "@/utils/map-style/dot-overlay";

import { NativeMapView } from "../native-map-view";

const POSITION = { lat: 47.1, lon: 9.6 };
const VIEW_STATE = { center: [9.6, 47.1], zoom: 12, bearing: 0, bounds: [9.5, 47, 9.7, 47.2] };

const mockCamera = { setStop: jest.fn() };
const mockMap = { getViewState: jest.fn(async () => VIEW_STATE), queryRenderedFeatures: jest.fn() };

jest.mock("@maplibre/maplibre-react-native", () => {
  const React = jest.requireActual("react");
  const createComponent = (name, getHandle) =>
    function MockComponent({ ref, ...props }) {
      React.useImperativeHandle(ref, getHandle);
      return React.createElement(name, { testID: name, ...props });
    };
  return {
    Map: createComponent("Map", () => mockMap),
    Camera: createComponent("Camera", () => mockCamera),
    GeoJSONSource: createComponent("GeoJSONSource"),
    Images: "Images",
    Layer: "Layer",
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

it("opens the camera at the initial position, longitude first", () => {
  renderMap();

  expect(screen.getByTestId("Camera").props.initialViewState).toMatchObject({ center: [9.6, 47.1], zoom: 12 });
});

it("defers a camera move until the style has loaded", async () => {
  renderMap().current.moveCamera({ center: POSITION, zoom: 15 });
  expect(mockCamera.setStop).not.toHaveBeenCalled();

  await emitMapEvent("didFinishLoadingStyle");

  expect(mockCamera.setStop).toHaveBeenCalledWith(expect.objectContaining({ center: [9.6, 47.1], zoom: 15 }));
});

it("reports the viewport after a camera movement", async () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });

  await emitMapEvent("regionDidChange", VIEW_STATE);

  expect(onViewportChange).toHaveBeenCalledWith({ ...VIEW_STATE, center: POSITION });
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
  await renderMap().current.queryFeatures({ x: 100, y: 200 }, 10, ["poi"]);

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

it("turns every gesture off for a map that is not interactive", () => {
  renderMap({ isInteractive: false });

  expect(screen.getByTestId("Map").props).toMatchObject({
    dragPan: false,
    touchZoom: false,
    touchRotate: false,
    doubleTapZoom: false,
  });
});
