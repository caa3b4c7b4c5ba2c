import type { MapCamera } from "./map";

export type UnitSystem = "metric" | "imperial";

export interface MapLayerToggles {
  relief: boolean;
  slope: boolean;
  pois: boolean;
  zones: boolean;
}

export interface Settings {
  units: UnitSystem;
  theme: "system" | "light" | "dark";
  weatherOn: boolean;
  offRouteOn: boolean;
  offRouteThresholdM: number;
  mapLayers: MapLayerToggles;
  lastMapCamera: MapCamera | null;
  hasAcceptedSafetyNotice: boolean;
  isSyncEnabled: boolean;
  lastSyncAt: number | null;
}
