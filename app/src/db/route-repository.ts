import { and, eq } from "drizzle-orm";

import type { Database } from "@/types/database";
import type { PlannedRoute, Unstamped } from "@/types/records";

import { plannedRoutes } from "./schema/routes";
import { isNotDeleted, saveRecord } from "./synced-records";

export function findRoute(db: Database, routeId: string): PlannedRoute | null {
  const condition = and(eq(plannedRoutes.id, routeId), isNotDeleted(plannedRoutes));
  return db.select().from(plannedRoutes).where(condition).get() ?? null;
}

export function saveRoute(db: Database, route: Unstamped<PlannedRoute>): void {
  saveRecord(db, plannedRoutes, route);
}
