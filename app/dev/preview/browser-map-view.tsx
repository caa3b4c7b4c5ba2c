import { Map as MapLibreMap, type GeoJSONSource, type StyleSpecification } from "maplibre-gl";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from "react";

import { CAMERA_ANIMATION_MS, MAP_ZOOM, NO_PADDING } from "@/constants/map";
import type { MapViewProps } from "@/platform/map-view";
import type { CameraTarget, MapOverlay, MapViewport } from "@/types/map";
import { toCoordinates, toLatLon } from "@/utils/geo/coordinates";

import { mapIconsByName } from "./map-icon-cache";

/** End-to-end tests use these to tap positions and to wait for tiles. */
export const mountedMaps = new Set<MapLibreMap>();

const dataBySource = new WeakMap<GeoJSONSource, MapOverlay["data"]>();

export function BrowserMapView({ ref, ...props }: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const getProps = useEffectEvent(() => props);

  function getMap(): MapLibreMap {
    if (!mapRef.current) throw new Error("The map view is not mounted.");
    return mapRef.current;
  }

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current, () => getProps());
    mapRef.current = map;
    mountedMaps.add(map);
    return () => {
      mountedMaps.delete(map);
      map.remove();
    };
  }, []);

  useEffect(() => {
    mapRef.current?.setStyle(addOverlays(props.mapStyle, getProps().overlays), { diff: false });
  }, [props.mapStyle]);

  useEffect(() => {
    if (mapRef.current) updateOverlayData(mapRef.current, props.overlays);
  }, [props.overlays]);

  useImperativeHandle(ref, () => ({
    moveCamera: (target) => moveCamera(getMap(), target, CAMERA_ANIMATION_MS),
    project: async (position) => getMap().project(toCoordinates(position)),
    unproject: async ({ x, y }) => toLatLon(getMap().unproject([x, y]).toArray()),
    queryFeatures: async ({ x, y }, radius, layers) =>
      getMap().queryRenderedFeatures(
        [
          [x - radius, y - radius],
          [x + radius, y + radius],
        ],
        { layers },
      ),
  }));

  return <div ref={containerRef} style={{ position: "absolute", inset: 0, overflow: "hidden" }} />;
}

function createMap(container: HTMLElement, getProps: () => MapViewProps): MapLibreMap {
  const map = new MapLibreMap({
    container,
    interactive: getProps().isInteractive,
    attributionControl: false,
    minZoom: MAP_ZOOM.min,
    maxZoom: MAP_ZOOM.max,
    maxPitch: 0,
    fadeDuration: 0,
  });
  map.getCanvas().style.outline = "none";
  moveCamera(map, getProps().initialCamera, 0);

  map.setMissingStyleImageResolver((name) => {
    const { image, pixelRatio } = mapIconsByName[name];
    map.addImage(name, image, { pixelRatio });
  });
  map.on("style.load", () => {
    updateOverlayData(map, getProps().overlays);
    getProps().onViewportChange?.(readViewport(map));
  });
  map.on("moveend", () => getProps().onViewportChange?.(readViewport(map)));
  map.on("movestart", ({ originalEvent }) => originalEvent && getProps().onGestureStart?.());
  map.on("click", ({ lngLat, point }) => getProps().onPress?.(toLatLon(lngLat.toArray()), point));
  map.on("error", (event) => {
    // A tile that fails to load stays blank, as on the phone. Any other error is a fault in the style.
    if (!("tile" in event)) console.error(event.error);
  });
  return map;
}

function addOverlays(mapStyle: MapViewProps["mapStyle"], overlays: MapOverlay[]): StyleSpecification {
  const sources = Object.fromEntries(overlays.map(({ id, data }) => [id, { type: "geojson", data }]));
  const layers = overlays.flatMap((overlay) => overlay.layers.map((layer) => ({ ...layer, source: overlay.id })));
  return {
    ...mapStyle,
    sources: { ...mapStyle.sources, ...sources },
    layers: [...mapStyle.layers, ...layers],
  } as StyleSpecification;
}

function updateOverlayData(map: MapLibreMap, overlays: MapOverlay[]): void {
  for (const { id, data } of overlays) {
    const source = map.getSource<GeoJSONSource>(id);
    if (!source || dataBySource.get(source) === data) continue;
    dataBySource.set(source, data);
    void source.setData(data);
  }
}

function moveCamera(map: MapLibreMap, target: CameraTarget, duration: number): void {
  if ("bounds" in target) {
    // fitBounds adds its padding to the padding that an earlier move left.
    map.setPadding(NO_PADDING).fitBounds(target.bounds, { padding: target.padding, duration, linear: true });
  } else {
    map.easeTo({ padding: NO_PADDING, ...target, center: toCoordinates(target.center), duration });
  }
}

function readViewport(map: MapLibreMap): MapViewport {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    center: toLatLon(map.getCenter().toArray()),
    zoom: map.getZoom(),
    bearing: map.getBearing(),
    bounds: [west, south, east, north],
  };
}
