import { expression, featureFilter, validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import type { LayerSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

import { MAP_ICONS } from "@/assets/map-icons";
import { MAP_FONTS } from "@/constants/map-fonts";
import { createPoi } from "@/test/fixtures/map-data";
import type { UnitSystem } from "@/types/settings";

import { createScrubOverlay } from "../dot-overlay";
import { createIconOverlay } from "../icon-overlay";
import { createRouteOverlay, createTrackOverlay, createTrackTailOverlay } from "../line-overlays";
import { createMapStyle } from "../map-style";
import { createPoiOverlay } from "../poi-overlay";
import { createPositionOverlay } from "../position-overlay";
import { createWaypointOverlay } from "../waypoint-overlay";
import { createZoneOverlay } from "../zone-overlay";

const PEAK = createPoi({ name: "Naafkopf", eleM: 2571 });

function createStyleWithOverlays(options: { units?: UnitSystem; relief?: boolean; slope?: boolean } = {}) {
  const defaults = { tilesUrl: "file:///tiles", glyphsUrl: "file:///glyphs", relief: true, slope: true };
  const style = createMapStyle({ ...defaults, units: "metric", ...options });
  const overlays = [
    createZoneOverlay([], "2026-07-01"),
    createRouteOverlay(null),
    createTrackOverlay([]),
    createTrackTailOverlay([]),
    createPositionOverlay(null),
    createWaypointOverlay([]),
    createIconOverlay("challenge", []),
    createScrubOverlay(null),
    createPoiOverlay([], "metric", new Set()),
  ];
  for (const { id, data, layers } of overlays) {
    style.sources[id] = { type: "geojson", data };
    style.layers.push(...layers.map((layer) => ({ ...layer, source: id })));
  }
  return style as StyleSpecification;
}

function getProperty(layer: LayerSpecification | undefined, name: string): unknown {
  const properties: Record<string, unknown> = { ...layer?.layout, ...layer?.paint };
  return properties[name];
}

function getLayerProperty(style: StyleSpecification, layerId: string, name: string): unknown {
  return getProperty(
    style.layers.find(({ id }) => id === layerId),
    name,
  );
}

function evaluateText(style: StyleSpecification, layerId: string, properties: object | null): string {
  const parsed = expression.createExpression(getLayerProperty(style, layerId, "text-field"), "text-field");
  if (parsed.result === "error") throw new Error(`text-field of ${layerId} is invalid.`);
  return parsed.value.evaluate({ zoom: 14 }, { type: "Point", properties: { ...properties } });
}

it("passes the MapLibre style validator, overlays included", () => {
  expect(validateStyleMin(createStyleWithOverlays())).toEqual([]);
});

it("uses only bundled fonts", () => {
  const textLayers = createStyleWithOverlays().layers.filter((layer) => getProperty(layer, "text-field"));

  const fonts = new Set(textLayers.map((layer) => getProperty(layer, "text-font")));

  expect(fonts).toEqual(new Set(Object.values(MAP_FONTS)));
});

it("uses only bundled images", () => {
  const imageNames = createStyleWithOverlays().layers.flatMap(
    (layer) => getProperty(layer, "icon-image") ?? getProperty(layer, "fill-pattern") ?? [],
  );

  expect(Object.keys(MAP_ICONS)).toEqual(expect.arrayContaining(imageNames));
});

it.each(["relief", "slope"])("hides the %s layer when its toggle is off", (layerId) => {
  const getVisibility = (isOn: boolean) =>
    getLayerProperty(createStyleWithOverlays({ [layerId]: isOn }), layerId, "visibility");

  expect([getVisibility(true), getVisibility(false)]).toEqual(["visible", "none"]);
});

it.each([
  [{ kind: "path", grade: 1 }, "trail-T1"],
  [{ kind: "path", grade: 6 }, "trail-T6"],
  [{ kind: "path" }, "trail-ungraded"],
  [{ kind: "via_ferrata" }, "trail-viaFerrata"],
  [{ kind: "closed" }, "trail-closed"],
])("draws the trail %j only in %s", (properties, expectedLayerId) => {
  const lineLayers = createStyleWithOverlays().layers.filter((layer) => layer.type === "line");

  const layerIds = lineLayers
    .filter((layer) => layer["source-layer"] === "trail" && layer.id !== "trail-casing")
    .filter((layer) => featureFilter(layer.filter, "filter").filter({ zoom: 14 }, { type: "LineString", properties }))
    .map((layer) => layer.id);

  expect(layerIds).toEqual([expectedLayerId]);
});

it.each([
  ["metric", "2000 m"],
  ["imperial", "6562 ft"],
] as const)("labels contours in %s units", (units, expectedText) => {
  expect(evaluateText(createStyleWithOverlays({ units }), "contour-label", { ele: 2000 })).toBe(expectedText);
});

it.each([
  [PEAK, "metric", "Naafkopf\n2571 m"],
  [PEAK, "imperial", "Naafkopf\n8435 ft"],
  [{ ...PEAK, eleM: null }, "metric", "Naafkopf"],
  [{ ...PEAK, name: null }, "metric", "2571 m"],
  [{ ...PEAK, name: null, eleM: null }, "metric", ""],
] as const)("labels a peak with the values that it has: case %#", (peak, units, expectedText) => {
  const [feature] = createPoiOverlay([peak], units, new Set()).data.features;

  expect(evaluateText(createStyleWithOverlays(), "poi-peak", feature.properties)).toBe(expectedText);
});

it("marks only the climbed peaks", () => {
  const overlay = createPoiOverlay([PEAK, { ...PEAK, osmId: "node/2" }], "metric", new Set(["node/2"]));

  expect(overlay.data.features.map((feature) => feature.properties?.kind)).toEqual(["peak", "climbed_peak"]);
});
