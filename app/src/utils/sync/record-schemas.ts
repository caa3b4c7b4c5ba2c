/** Checks types and ranges, but no limit of a form: every record that the app can store has to pass. */
import { z } from "zod";

import { GRADES } from "@/constants/grades";
import type { RecordEntry } from "@/types/sync";

/** The range of a JavaScript Date. */
const MAX_INSTANT = 8.64e15;

/** File paths are built from ids, so an id must be a UUID. */
export const idSchema = z.guid();

const instant = z.number().min(-MAX_INSTANT).max(MAX_INSTANT);
const lat = z.number().min(-90).max(90);
const lon = z.number();
const optionalNumber = z.number().nullable();
const grade = z.enum(GRADES);
const indexRange = { startIdx: z.int().min(0), endIdx: z.int().min(0) };
const previewLine = z.array(z.array(z.tuple([lon, lat])));

const syncedRecord = z.object({
  id: idSchema,
  updatedAt: z.int().min(0).max(MAX_INSTANT),
  updatedBy: idSchema,
  deleted: z.boolean(),
});

const hike = syncedRecord.extend({
  name: z.string(),
  status: z.literal("completed"),
  source: z.enum(["recorded", "gpx", "community"]),
  plannedRouteId: idSchema.nullable(),
  startedAt: instant,
  endedAt: instant.nullable(),
  timeZone: z.string().min(1),
  localDate: z.iso.date(),
  distanceM: z.number(),
  ascentM: optionalNumber,
  descentM: optionalNumber,
  maxEleM: optionalNumber,
  movingTimeS: optionalNumber,
  totalTimeS: optionalNumber,
  trackFingerprint: z.string().nullable(),
  notes: z.string(),
  previewLine,
});

const photo = syncedRecord.extend({
  hikeId: idSchema,
  takenAt: instant.nullable(),
  lat: lat.nullable(),
  lon: lon.nullable(),
  caption: z.string(),
  createdAt: instant,
});

const route = syncedRecord.extend({
  name: z.string(),
  source: z.enum(["planned", "imported"]),
  isRoundTrip: z.boolean(),
  plannedDate: z.iso.date(),
  maxGrade: grade,
  distanceM: z.number(),
  ascentM: optionalNumber,
  descentM: optionalNumber,
  estDurationMin: z.number(),
  difficulty: grade,
  createdAt: instant,
  restrictionHits: z.array(z.string()),
  previewLine,
  waypoints: z.array(
    z.object({ order: z.int(), kind: z.enum(["start", "destination", "via"]), lat, lon, name: z.string().optional() }),
  ),
  pathGrades: z.array(z.object({ ...indexRange, grade, isAssumed: z.boolean(), distanceM: z.number() })),
  challengingSegments: z.array(z.object({ ...indexRange, reason: z.enum(["steep", "alpine"]) })),
  geometry: z.array(z.object({ lat, lon, ele: optionalNumber })),
});

const collection = syncedRecord.extend({
  name: z.string(),
  kind: z.enum(["multiDay", "trip", "longTrail", "other"]),
  createdAt: instant,
});

const collectionMember = syncedRecord.extend({ collectionId: idSchema, hikeId: idSchema });

const summit = syncedRecord.extend({
  osmId: z.string(),
  name: z.string().nullable(),
  lat,
  lon,
  eleM: optionalNumber,
  note: z.string(),
});

const ascent = syncedRecord.extend({
  summitId: idSchema,
  hikeId: idSchema,
  reachedAt: instant,
  confirmed: z.boolean(),
});

export const recordEntrySchema: z.ZodType<RecordEntry> = z.discriminatedUnion("type", [
  z.object({ type: z.literal("hike"), record: hike }),
  z.object({ type: z.literal("photo"), record: photo }),
  z.object({ type: z.literal("route"), record: route }),
  z.object({ type: z.literal("collection"), record: collection }),
  z.object({ type: z.literal("collectionMember"), record: collectionMember }),
  z.object({ type: z.literal("summit"), record: summit }),
  z.object({ type: z.literal("ascent"), record: ascent }),
]);
