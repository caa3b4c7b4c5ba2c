import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ChallengingSegment, Grade, PathGrade } from "@/types/api";
import type { LatLonEle, PreviewLine } from "@/types/geo";
import type { PlannedRoute, Waypoint } from "@/types/records";

import { syncedColumns } from "./synced-columns";

export const plannedRoutes = sqliteTable("planned_route", {
  ...syncedColumns,
  name: text().notNull(),
  source: text().$type<PlannedRoute["source"]>().notNull(),
  isRoundTrip: integer({ mode: "boolean" }).notNull(),
  plannedDate: text().notNull(),
  maxGrade: text().$type<Grade>().notNull(),
  distanceM: real().notNull(),
  ascentM: real(),
  descentM: real(),
  estDurationMin: real().notNull(),
  difficulty: text().$type<Grade>().notNull(),
  createdAt: integer().notNull(),
  restrictionHits: text({ mode: "json" }).$type<string[]>().notNull(),
  previewLine: text({ mode: "json" }).$type<PreviewLine>().notNull(),
  waypoints: text({ mode: "json" }).$type<Waypoint[]>().notNull(),
  pathGrades: text({ mode: "json" }).$type<PathGrade[]>().notNull(),
  challengingSegments: text({ mode: "json" }).$type<ChallengingSegment[]>().notNull(),
  geometry: text({ mode: "json" }).$type<LatLonEle[]>().notNull(),
});
