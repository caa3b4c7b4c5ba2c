import { eq } from "drizzle-orm";

import type { Database } from "@/types/database";
import type { CollectionMember } from "@/types/records";
import { deriveId } from "@/utils/record/ids";

import { collectionMembers } from "./schema/collections";
import { deleteRecords, saveRecord } from "./synced-records";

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
