import type { JSHandle, Page } from "@playwright/test";
import type { Map as MapLibreMap } from "maplibre-gl";

import type { LatLon } from "@/types/geo";
import type { ScreenPoint } from "@/types/map";

/** Waits until the current screen has a map that is at rest with all tiles drawn, and returns it. */
export async function waitForMap(page: Page): Promise<JSHandle<MapLibreMap>> {
  const map = await page.waitForFunction(() => {
    const currentMap = [...window.previewPlatform.mountedMaps].reverse().find((candidate) => {
      const container = candidate.getContainer();
      return container.checkVisibility() && !container.closest('[aria-hidden="true"]');
    });
    return currentMap?.loaded() && !currentMap.isMoving() && currentMap;
  });
  return map as JSHandle<MapLibreMap>;
}

/** Where `position` is on the page. */
export async function projectPosition(page: Page, { lat, lon }: LatLon): Promise<ScreenPoint> {
  return (await waitForMap(page)).evaluate(
    (map, position) => {
      const { left, top } = map.getContainer().getBoundingClientRect();
      const { x, y } = map.project(position);
      return { x: left + x, y: top + y };
    },
    { lat, lon },
  );
}

/** Moves `position` to the upper third of the map, which no control or sheet covers. */
export async function showPosition(page: Page, { lat, lon }: LatLon, zoom = 14): Promise<void> {
  await (
    await waitForMap(page)
  ).evaluate(
    (map, camera) =>
      void map.easeTo({ ...camera, padding: 0, offset: [0, -map.getContainer().clientHeight / 6], duration: 0 }),
    { center: { lat, lon }, zoom },
  );
}

export async function tapMap(page: Page, position: LatLon): Promise<void> {
  await showPosition(page, position);
  const { x, y } = await projectPosition(page, position);
  await page.mouse.click(x, y);
}

/** The properties of the features of `sourceId` that the current map draws. */
export async function listRenderedFeatures(page: Page, sourceId: string): Promise<Record<string, unknown>[]> {
  return (await waitForMap(page)).evaluate(
    (map, source) =>
      map
        .queryRenderedFeatures()
        .filter((feature) => feature.source === source)
        .map((feature) => ({ ...feature.properties })),
    sourceId,
  );
}
