import type { RouteRequest } from "@/types/api";
import type { ArchiveFilter } from "@/types/archive";
import type { BoundingBox } from "@/types/geo";
import type { GridCell } from "@/types/map-data";
import type { IsoDate } from "@/types/records";

/** Prefix of every query on the user's records; any edit or sync invalidates them all. */
const records = ["records"] as const;

/** Prefix of every query that is refetched when the server becomes reachable or unreachable. */
const mapData = ["mapData"] as const;

/** Prefix of every query on the offline areas. */
const offline = ["offline"] as const;

export const queryKeys = {
  records,
  mapData,
  cloudAccount: ["cloudAccount"],
  lastKnownPosition: ["lastKnownPosition"],
  regions: [...mapData, "regions"],
  zones: (cells: GridCell[]) => [...mapData, "zones", cells],
  pois: (cells: GridCell[]) => [...mapData, "pois", cells],

  photoCount: (hikeId: string) => [...records, "photoCount", hikeId],

  routing: (request: RouteRequest) => ["routing", request],
  reports: (searchText: string) => ["reports", searchText],
  candidateTrack: (candidateId: string) => ["candidateTrack", candidateId],
  candidateSummits: (candidateId: string) => [...mapData, "candidateSummits", candidateId],
  hikeCount: [...records, "hikeCount"],

  offline,
  offlineAreas: [...offline, "areas"],
  storageUsage: [...offline, "storageUsage"],
  areaSize: (bbox: BoundingBox) => [...mapData, "areaSize", bbox],

  routes: [...records, "routes"],
  route: (routeId: string | null) => [...records, "route", routeId],

  routeRestrictions: (routeId: string, updatedAt: number, date: IsoDate) => [
    ...mapData,
    "routeRestrictions",
    routeId,
    updatedAt,
    date,
  ],
  hike: (hikeId: string) => [...records, "hike", hikeId],
  track: (hikeId: string) => ["track", hikeId],
  archivePages: (filter: ArchiveFilter) => [...records, "archivePages", filter],
  hikeTexts: [...records, "hikeTexts"],
  hikeYears: [...records, "hikeYears"],
  collections: [...records, "collections"],
  collection: (collectionId: string) => [...records, "collection", collectionId],
  summitLog: [...records, "summitLog"],
  summit: (summitId: string) => [...records, "summit", summitId],
  climbedOsmIds: [...records, "climbedOsmIds"],
} as const;
