/** Compares the local records with the index of the cloud. No query loads a record's content. */
import { and, eq, isNotNull, isNull, not, or, sql, type SQL } from "drizzle-orm";

import { cloudAttachments, cloudRecords } from "@/db/schema/sync";
import { isNotDeleted, type SyncedTable } from "@/db/synced-records";
import type { Database } from "@/types/database";
import type { RecordKey, RecordType } from "@/types/sync";
import { hasAttachments } from "@/utils/sync/attachment-files";

import { isShareable, RECORD_TYPES, TABLES_BY_TYPE } from "./entry-repository";

export interface LocatedKey extends RecordKey {
  deleted: boolean;
  /** The record file that holds the cloud's current copy. */
  fileName: string | null;
}

const TYPES_WITH_ATTACHMENTS = RECORD_TYPES.filter(hasAttachments);
const IS_UPLOADED = sql`coalesce(${cloudAttachments.isComplete}, 0)`;

export function hasUnpublishedRecords(db: Database): boolean {
  return listKeys(db, RECORD_TYPES, isUnpublished).length > 0;
}

/** The unpublished records, without those whose attachments have to be uploaded first. */
export function listPublishableKeys(db: Database): LocatedKey[] {
  return listKeys(db, RECORD_TYPES, (table, type) =>
    and(isUnpublished(table), hasAttachments(type) ? or(eq(table.deleted, true), IS_UPLOADED) : undefined),
  );
}

export function listKeysToUpload(db: Database): LocatedKey[] {
  return listKeys(db, TYPES_WITH_ATTACHMENTS, (table) => and(isNotDeleted(table), not(IS_UPLOADED)));
}

/** The records whose current copy in the cloud is a tombstone, and whose attachments may still be there. */
export function listObsoleteAttachmentKeys(db: Database): RecordKey[] {
  return listKeys(db, TYPES_WITH_ATTACHMENTS, (table) =>
    and(
      eq(table.deleted, true),
      eq(table.updatedAt, cloudRecords.updatedAt),
      eq(table.updatedBy, cloudRecords.updatedBy),
      isNotNull(cloudAttachments.id),
    ),
  );
}

function isUnpublished({ updatedAt, updatedBy }: SyncedTable): SQL | undefined {
  const isNewer = sql`(${updatedAt}, ${updatedBy}) > (${cloudRecords.updatedAt}, ${cloudRecords.updatedBy})`;
  return or(isNull(cloudRecords.id), isNewer);
}

function listKeys(
  db: Database,
  types: RecordType[],
  createCondition: (table: SyncedTable, type: RecordType) => SQL | undefined,
): LocatedKey[] {
  return types.flatMap((type) => {
    const table = TABLES_BY_TYPE[type];
    return db
      .select({
        id: sql<string>`${table.id}`,
        deleted: sql`${table.deleted}`.mapWith(Boolean),
        fileName: cloudRecords.fileName,
      })
      .from(table)
      .leftJoin(cloudRecords, and(eq(cloudRecords.type, type), eq(cloudRecords.id, table.id)))
      .leftJoin(cloudAttachments, and(eq(cloudAttachments.type, type), eq(cloudAttachments.id, table.id)))
      .where(and(isShareable(type), createCondition(table, type)))
      .all()
      .map((row) => ({ type, ...row }));
  });
}
