import { and, desc, eq, getTableColumns } from "drizzle-orm";

import type { Database } from "@/types/database";
import type { PlannedRoute, RouteSummary, Unstamped } from "@/types/records";

import { plannedRoutes } from "./schema/routes";
import { eraseRecords, isNotDeleted, saveRecord, updateRecords } from "./synced-records";

/** The newest route first. */
export function listRoutes(db: Database): RouteSummary[] {
  const { geometry, waypoints, challengingSegments, ...summaryColumns } = getTableColumns(plannedRoutes);
  return db
    .select(summaryColumns)
    .from(plannedRoutes)
    .where(isNotDeleted(plannedRoutes))
    .orderBy(desc(plannedRoutes.createdAt), plannedRoutes.name)
    .all();
}

export function findRoute(db: Database, routeId: string): PlannedRoute | null {
  const condition = and(eq(plannedRoutes.id, routeId), isNotDeleted(plannedRoutes));
  return db.select().from(plannedRoutes).where(condition).get() ?? null;
}

export function saveRoute(db: Database, route: Unstamped<PlannedRoute>): void {
  saveRecord(db, plannedRoutes, route);
}

export function updateRoute(db: Database, routeId: string, changes: Partial<Unstamped<PlannedRoute>>): void {
  updateRecords(db, plannedRoutes, eq(plannedRoutes.id, routeId), changes);
}

/** Sets no new `updatedAt`: each device derives the hits, and a check must not win over an edit elsewhere. */
export function refreshRestrictionHits(db: Database, routeId: string, restrictionHits: string[]): void {
  db.update(plannedRoutes).set({ restrictionHits }).where(eq(plannedRoutes.id, routeId)).run();
}

export function deleteRoute(db: Database, routeId: string): void {
  eraseRecords(db, plannedRoutes, eq(plannedRoutes.id, routeId), {
    name: "",
    plannedDate: "1970-01-01",
    createdAt: 0,
    distanceM: 0,
    ascentM: null,
    descentM: null,
    estDurationMin: 0,
    waypoints: [],
    geometry: [],
    previewLine: [],
    pathGrades: [],
    challengingSegments: [],
    restrictionHits: [],
  });
}
