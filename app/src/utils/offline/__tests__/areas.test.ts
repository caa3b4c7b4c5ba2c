import fc from "fast-check";

import { MAP_ZOOM } from "@/constants/map";
import { createPoint } from "@/test/fixtures/geo";
import { calculateBounds, containsPosition, expandBounds } from "@/utils/geo/bounds";
import { createPreviewLine } from "@/utils/geo/preview-line";
import { createMapStyle } from "@/utils/map-style/map-style";

import { calculateExtent, calculateRouteAreaBounds, exceedsAreaLimit, findCoveringArea } from "../area-bounds";
import { listLayerTiles } from "../area-tiles";
import { invertBoxes } from "../coverage-mask";

const ROUTE = [createPoint(0, 0), createPoint(3000, 1000)];
const ROUTE_BBOX = calculateRouteAreaBounds(ROUTE);
const STYLE = createMapStyle({ tilesUrl: "", glyphsUrl: "", units: "metric", relief: true, slope: true });

it.each(Object.entries(STYLE.sources))("lists every zoom that the style requests of %s", (sourceId, source) => {
  const layers = STYLE.layers.filter((layer) => layer.source === sourceId);
  const minMapZoom = Math.max(MAP_ZOOM.min, Math.min(...layers.map((layer) => layer.minzoom ?? 0)));
  const minTileZoom = minMapZoom + Math.log2(512 / (source.tileSize ?? 512));
  const expectedZooms = Array.from({ length: source.maxzoom - minTileZoom + 1 }, (_, index) => minTileZoom + index);

  const zooms = listLayerTiles(ROUTE_BBOX, sourceId).map(({ zoom }) => zoom);

  expect([...new Set(zooms)]).toEqual(expectedZooms);
});

it("adds 2 km on each side of a route", () => {
  expect(calculateExtent(ROUTE_BBOX)).toEqual({ widthM: expect.closeTo(7000, -1), heightM: expect.closeTo(5000, -1) });
});

it.each([
  [99_000, 99_000, false],
  [102_000, 102_000, true],
  [250_000, 20_000, false],
])("limits the surface: %d m by %d m exceeds it: %s", (widthM, heightM, expected) => {
  expect(exceedsAreaLimit(calculateBounds([createPoint(0, 0), createPoint(widthM, heightM)]))).toBe(expected);
});

describe("the area that covers a route", () => {
  const line = createPreviewLine([ROUTE]);
  const readyArea = { bbox: ROUTE_BBOX, status: "ready", downloadedAt: 1 };

  it("leaves a margin around it", () => {
    const tightArea = { ...readyArea, bbox: expandBounds(calculateBounds(ROUTE), 100) };

    expect(findCoveringArea([tightArea], line)).toBeUndefined();
  });

  it("is a stale one rather than a queued one", () => {
    const queuedArea = { ...readyArea, status: "queued", downloadedAt: null };
    const staleArea = { ...readyArea, status: "stale" };

    expect(findCoveringArea([queuedArea, staleArea], line)).toBe(staleArea);
  });

  it("is a current one rather than a stale one", () => {
    expect(findCoveringArea([{ ...readyArea, status: "stale" }, readyArea], line)).toBe(readyArea);
  });
});

it("masks each position outside the areas once, and none inside them", () => {
  const degrees = fc.integer({ min: 1, max: 6 });
  const box = fc
    .tuple(degrees, degrees, degrees, degrees)
    .map(([x, y, width, height]) => [x, y, x + width, y + height]);
  const position = fc.tuple(fc.nat(12), fc.nat(12)).map(([x, y]) => ({ lon: x + 0.5, lat: y + 0.5 }));

  fc.assert(
    fc.property(fc.array(box, { maxLength: 5 }), position, (boxes, point) => {
      const isInArea = boxes.some((bbox) => containsPosition(bbox, point));

      expect(invertBoxes(boxes).filter((bbox) => containsPosition(bbox, point))).toHaveLength(isInArea ? 0 : 1);
    }),
    { seed: 1 },
  );
});
