import { and, eq } from "drizzle-orm";

import type { Database } from "@/types/database";
import type { CollectionMember } from "@/types/records";
import { deriveId } from "@/utils/record/ids";

import { collectionMembers } from "./schema/collections";
import { deleteRecords, isNotDeleted, saveRecord } from "./synced-records";

export interface Membership extends Pick<CollectionMember, "collectionId" | "hikeId"> {
  isMember: boolean;
}

export function setMembership(db: Database, { collectionId, hikeId, isMember }: Membership): void {
  const id = deriveId("collection-member", collectionId, hikeId);
  if (isMember) saveRecord(db, collectionMembers, { id, collectionId, hikeId });
  else deleteRecords(db, collectionMembers, eq(collectionMembers.id, id));
}

export function removeHikeFromCollections(db: Database, hikeId: string): void {
  deleteRecords(db, collectionMembers, eq(collectionMembers.hikeId, hikeId));
}

/** May include hikes that are deleted, or that sync has not delivered yet. */
export function listMemberHikeIds(db: Database, collectionId: string): string[] {
  return db
    .select({ hikeId: collectionMembers.hikeId })
    .from(collectionMembers)
    .where(and(eq(collectionMembers.collectionId, collectionId), isNotDeleted(collectionMembers)))
    .all()
    .map((member) => member.hikeId);
}
