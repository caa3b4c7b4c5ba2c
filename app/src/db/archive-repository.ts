/** Read-only queries over many hikes. None of them loads a track. */
import { and, between, count, desc, eq, inArray, max, min, sql, sum, type SQL } from "drizzle-orm";

import type { HikeSummary, HikeTotals } from "@/types/archive";
import type { Database } from "@/types/database";

import { HIKE_YEAR, IS_ARCHIVED_HIKE } from "./hike-repository";
import { PHOTO_ORDER } from "./photo-repository";
import { hikes, photos } from "./schema/hikes";
import { ascents, summits } from "./schema/summits";
import { IS_CONFIRMED_ASCENT } from "./summit-repository";
import { isNotDeleted } from "./synced-records";

/** Each given field narrows the selection. */
export interface HikeSelection {
  year?: number | null;
  hikeIds?: string[];
  rowIds?: number[];
}

export interface HikeText {
  rowId: number;
  /** The hike's name, notes and summit names. */
  text: string;
}

/** A set of thousands of SQLite's integer row ids is several times faster to test than one of UUIDs. */
const HIKE_ROW_ID = sql<number>`${hikes}.rowid`;

export const HIKE_TOTALS_COLUMNS = {
  hikeCount: count(hikes.id),
  firstDate: min(hikes.localDate),
  lastDate: max(hikes.localDate),
  distanceM: sql<number>`total(${hikes.distanceM})`,
  ascentM: sum(hikes.ascentM).mapWith(Number),
  descentM: sum(hikes.descentM).mapWith(Number),
  maxEleM: max(hikes.maxEleM),
  movingTimeS: sum(hikes.movingTimeS).mapWith(Number),
  totalTimeS: sum(hikes.totalTimeS).mapWith(Number),
};

/** Latest first. */
export function listHikeSummaries(
  db: Database,
  selection: HikeSelection,
  { limit, offset }: { limit: number; offset: number },
): HikeSummary[] {
  const { id, name, localDate, distanceM, ascentM, movingTimeS, previewLine } = hikes;
  const coverPhotoQuery = db
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.hikeId, hikes.id), isNotDeleted(photos)))
    .orderBy(...PHOTO_ORDER)
    .limit(1);
  const coverPhotoId = sql<string | null>`${coverPhotoQuery}`;
  const rows = db
    .select({ id, name, localDate, distanceM, ascentM, movingTimeS, previewLine, coverPhotoId })
    .from(hikes)
    .where(createCondition(selection))
    .orderBy(desc(hikes.localDate), desc(hikes.startedAt), desc(hikes.id))
    .limit(limit)
    .offset(offset)
    .all();
  const summitRows = db
    .select({ hikeId: ascents.hikeId, name: summits.name })
    .from(ascents)
    .innerJoin(summits, eq(summits.id, ascents.summitId))
    .where(and(inArray(ascents.hikeId, selectValues(rows.map((row) => row.id))), IS_CONFIRMED_ASCENT))
    .orderBy(desc(summits.eleM))
    .all();
  return rows.map((row) => ({
    ...row,
    summitNames: summitRows.filter((summit) => summit.hikeId === row.id).map((summit) => summit.name),
  }));
}

/** Earliest first. */
export function listHikeTitles(db: Database): Pick<HikeSummary, "id" | "name" | "localDate">[] {
  const { id, name, localDate, startedAt } = hikes;
  return db.select({ id, name, localDate }).from(hikes).where(IS_ARCHIVED_HIKE).orderBy(localDate, startedAt).all();
}

export function sumHikes(db: Database, selection: HikeSelection): HikeTotals {
  const [totals] = db.select(HIKE_TOTALS_COLUMNS).from(hikes).where(createCondition(selection)).all();
  return totals;
}

/** Latest first. */
export function listHikeYears(db: Database): number[] {
  return db
    .selectDistinct({ year: HIKE_YEAR })
    .from(hikes)
    .where(IS_ARCHIVED_HIKE)
    .orderBy(desc(HIKE_YEAR))
    .all()
    .map((row) => row.year);
}

export function listHikeTexts(db: Database): HikeText[] {
  const summitNamesQuery = db
    .select({ names: sql`coalesce(group_concat(${summits.name}, ' '), '')` })
    .from(ascents)
    .innerJoin(summits, eq(summits.id, ascents.summitId))
    .where(and(eq(ascents.hikeId, hikes.id), IS_CONFIRMED_ASCENT));
  const text = sql`${hikes.name} || ' ' || ${hikes.notes} || ' ' || ${summitNamesQuery}`;
  // One JSON value crosses from SQLite to JavaScript faster than thousands of rows.
  const [{ json }] = db
    .select({ json: sql<string>`json_group_array(json_object('rowId', ${HIKE_ROW_ID}, 'text', ${text}))` })
    .from(hikes)
    .where(IS_ARCHIVED_HIKE)
    .all();
  return JSON.parse(json);
}

function createCondition({ year, hikeIds, rowIds }: HikeSelection): SQL | undefined {
  return and(
    IS_ARCHIVED_HIKE,
    year ? between(hikes.localDate, `${year}-01-01`, `${year}-12-31`) : undefined,
    hikeIds ? inArray(hikes.id, selectValues(hikeIds)) : undefined,
    // The unary plus makes SQLite scan the covering date index instead of reading each row.
    rowIds ? inArray(sql`+${HIKE_ROW_ID}`, selectValues(rowIds)) : undefined,
  );
}

/** Binds `values` as one parameter; thousands of parameters would be slow to prepare. */
function selectValues(values: string[] | number[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}
