import { and, eq, getTableColumns, ne, sql } from "drizzle-orm";

import type { Database } from "@/types/database";
import { toLocalDate } from "@/utils/date/local-date";
import type { RecordedPoint, Recording, RecordingUpdate } from "@/utils/recording/recording";
import { readStatistics } from "@/utils/track/statistics";

import { hikes } from "./schema/hikes";
import { recordedPoints, recordings } from "./schema/recording";
import { saveRecord, updateRecords } from "./synced-records";

/** Inserts the recording with the unfinished hike to which its photos belong. */
export function insertRecording(db: Database, recording: Recording, hikeName: string): void {
  db.transaction((tx) => {
    tx.insert(recordings).values({ hikeId: recording.hikeId, state: recording }).run();
    saveRecord(tx, hikes, {
      id: recording.hikeId,
      name: hikeName,
      status: recording.status,
      source: "recorded",
      plannedRouteId: recording.routeId,
      startedAt: recording.resumedAt,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      localDate: toLocalDate(recording.resumedAt),
      ...readStatistics(recording.statistics),
      notes: "",
      previewLine: [],
    });
  });
}

/** Writes the state and the new points in one transaction. */
export function saveRecordingUpdate(db: Database, { recording, points }: RecordingUpdate): void {
  const { hikeId, status } = recording;
  db.transaction((tx) => {
    for (const point of points) tx.insert(recordedPoints).values(point).run();
    tx.update(recordings).set({ state: recording }).run();
    updateRecords(tx, hikes, sql`${and(eq(hikes.id, hikeId), ne(hikes.status, status))}`, { status });
  });
}

export function findRecording(db: Database): Recording | null {
  return db.select().from(recordings).get()?.state ?? null;
}

export function listRecordedPoints(db: Database): RecordedPoint[] {
  const { id, ...pointColumns } = getTableColumns(recordedPoints);
  return db.select(pointColumns).from(recordedPoints).orderBy(id).all();
}

/** Deletes the state and the points, but not the hike. `db` may be a transaction. */
export function deleteRecording(db: Database): void {
  db.transaction((tx) => {
    tx.delete(recordedPoints).run();
    tx.delete(recordings).run();
  });
}
