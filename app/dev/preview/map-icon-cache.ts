import { Asset } from "expo-asset";

import { MAP_ICONS } from "@/assets/map-icons";

export const mapIconsByName: Record<string, { image: ImageBitmap; pixelRatio: number }> = {};

/** Runs at start-up, because maplibre-gl logs a warning if a map is closed while one of its icons is loading. */
export async function loadMapIcons(): Promise<void> {
  await Promise.all(
    Object.entries(MAP_ICONS).map(async ([name, source]) => {
      const asset = Asset.fromModule(source);
      const image = await createImageBitmap(await (await fetch(asset.uri)).blob());
      mapIconsByName[name] = { image, pixelRatio: image.width / (asset.width ?? image.width) };
    }),
  );
}
