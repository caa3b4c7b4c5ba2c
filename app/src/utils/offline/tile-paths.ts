/** The file tree in the documents from which the map and the router read. */
export const TILES_DIRECTORY = "tiles";

/** Holds one file tree for each unfinished download. */
export const STAGING_DIRECTORY = "staged-tiles";

export function getTilePath(tileKey: string): string {
  return `${TILES_DIRECTORY}/${tileKey}`;
}

export function getStagingDirectory(areaId: string): string {
  return `${STAGING_DIRECTORY}/${areaId}`;
}

export function getStagedTilePath(areaId: string, tileKey: string): string {
  return `${getStagingDirectory(areaId)}/${tileKey}`;
}
