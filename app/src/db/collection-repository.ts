import { and, desc, eq, sql } from "drizzle-orm";

import type { CollectionSummary } from "@/types/archive";
import type { Database } from "@/types/database";
import type { Collection } from "@/types/records";
import { createRandomId } from "@/utils/record/ids";

import { HIKE_TOTALS_COLUMNS } from "./archive-repository";
import { setMembership } from "./collection-member-repository";
import { IS_ARCHIVED_HIKE } from "./hike-repository";
import { PHOTO_ORDER } from "./photo-repository";
import { collectionMembers, collections } from "./schema/collections";
import { hikes, photos } from "./schema/hikes";
import { deleteRecords, eraseRecords, isNotDeleted, saveRecord, updateRecords } from "./synced-records";

export type CollectionFields = Pick<Collection, "name" | "kind">;

const IS_MEMBER_OF_COLLECTION = and(
  eq(collectionMembers.collectionId, collections.id),
  isNotDeleted(collectionMembers),
);
const IS_HIKE_OF_MEMBER = and(eq(hikes.id, collectionMembers.hikeId), IS_ARCHIVED_HIKE);

/** Returns the id of the new collection. */
export function createCollection(db: Database, fields: CollectionFields, hikeIds: string[] = []): string {
  const collectionId = createRandomId();
  db.transaction((tx) => {
    saveRecord(tx, collections, { ...fields, id: collectionId, createdAt: Date.now() });
    for (const hikeId of hikeIds) setMembership(tx, { collectionId, hikeId, isMember: true });
  });
  return collectionId;
}

export function updateCollection(db: Database, collectionId: string, fields: CollectionFields): void {
  updateRecords(db, collections, eq(collections.id, collectionId), fields);
}

/** Its hikes stay in the archive. */
export function deleteCollection(db: Database, collectionId: string): void {
  db.transaction((tx) => {
    eraseRecords(tx, collections, eq(collections.id, collectionId), { name: "" });
    deleteRecords(tx, collectionMembers, eq(collectionMembers.collectionId, collectionId));
  });
}

export function findCollection(db: Database, collectionId: string): Collection | null {
  const condition = and(eq(collections.id, collectionId), isNotDeleted(collections));
  return db.select().from(collections).where(condition).get() ?? null;
}

/** Empty collections first, then by the date of their latest hike. */
export function listCollectionSummaries(db: Database): CollectionSummary[] {
  const { id, name, kind } = collections;
  const coverPhotoQuery = db
    .select({ id: photos.id })
    .from(collectionMembers)
    .innerJoin(hikes, IS_HIKE_OF_MEMBER)
    .innerJoin(photos, and(eq(photos.hikeId, hikes.id), isNotDeleted(photos)))
    .where(IS_MEMBER_OF_COLLECTION)
    .orderBy(...PHOTO_ORDER)
    .limit(1);
  return db
    .select({ id, name, kind, totals: HIKE_TOTALS_COLUMNS, coverPhotoId: sql<string | null>`${coverPhotoQuery}` })
    .from(collections)
    .leftJoin(collectionMembers, IS_MEMBER_OF_COLLECTION)
    .leftJoin(hikes, IS_HIKE_OF_MEMBER)
    .where(isNotDeleted(collections))
    .groupBy(collections.id)
    .orderBy(sql`${HIKE_TOTALS_COLUMNS.lastDate} desc nulls first`, desc(collections.createdAt))
    .all();
}

export function listCollectionsOfHike(db: Database, hikeId: string): Collection[] {
  return db
    .select({ collection: collections })
    .from(collections)
    .innerJoin(collectionMembers, IS_MEMBER_OF_COLLECTION)
    .where(and(eq(collectionMembers.hikeId, hikeId), isNotDeleted(collections)))
    .orderBy(collections.createdAt)
    .all()
    .map((row) => row.collection);
}
