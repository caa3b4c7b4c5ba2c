import type { BoundingBox } from "./geo";

export type DownloadFailure = "connection" | "server" | "storage" | "coverage";

export interface OfflineArea {
  id: string;
  name: string;
  bbox: BoundingBox;
  /** Includes the tiles that other areas share. */
  sizeBytes: number;
  /** Null until the first download is complete. From then on the area works, whatever its `status`. */
  downloadedAt: number | null;
  status: "queued" | "downloading" | "ready" | "failed" | "stale";
  failure: DownloadFailure | null;
  /** False if a source of zones has never answered for a part of the area. */
  hasAllZones: boolean;
  hasAllPois: boolean;
}

export type NewOfflineArea = Pick<OfflineArea, "name" | "bbox">;
