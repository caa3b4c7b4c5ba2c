/** Last-writer-wins for one incoming record. Sync and restore both merge through this module. */
import { deleteTrack, findHike } from "@/db/hike-repository";
import { ERASED_PHOTO, listPhotosOfHike } from "@/db/photo-repository";
import { findEntry, saveEntry, TABLES_BY_TYPE } from "@/db/sync/entry-repository";
import { advanceStamp } from "@/db/synced-records";
import type { Database } from "@/types/database";
import type { Hike, Photo } from "@/types/records";
import type { RecordEntry } from "@/types/sync";
import { hasAttachments } from "@/utils/sync/attachment-files";
import { compareStamps, getRecordKey, hasEqualContent } from "@/utils/sync/record-entries";

export type MergeOutcome =
  | "added"
  | "updated"
  | "deleted"
  | "unchanged"
  /** The local record is newer. */
  | "keptEdit"
  /** The local tombstone is newer. */
  | "keptDeletion"
  | "needsAttachments"
  /** A photo whose hike is deleted or absent. */
  | "needsHike";

export function isChange(outcome: MergeOutcome): boolean {
  return outcome === "added" || outcome === "updated" || outcome === "deleted";
}

export function isPending(outcome: MergeOutcome): boolean {
  return outcome === "needsAttachments" || outcome === "needsHike";
}

/**
 * A hike or photo is added only together with its attachments. So the device that made the last edit always holds
 * them, and can supply them again after a concurrent deletion. `tx` must be a transaction.
 */
export function mergeRecord(tx: Database, entry: RecordEntry, { areAttachmentsLoaded = false } = {}): MergeOutcome {
  const local = findEntry(tx, getRecordKey(entry));
  if (local && compareStamps(entry.record, local.record) <= 0) return keepLocalRecord(tx, local, entry);

  const isNew = !local || local.record.deleted;
  if (entry.record.deleted) {
    if (entry.type === "hike" && !isNew) return mergeHikeTombstone(tx, entry.record);
    saveEntry(tx, entry);
    return isNew ? "unchanged" : "deleted";
  }
  if (isNew && entry.type === "photo" && !findHike(tx, entry.record.hikeId)) return "needsHike";
  if (isNew && hasAttachments(entry.type) && !areAttachmentsLoaded) return "needsAttachments";
  saveEntry(tx, entry);
  return isNew ? "added" : "updated";
}

function keepLocalRecord(tx: Database, local: RecordEntry, incoming: RecordEntry): MergeOutcome {
  if (compareStamps(incoming.record, local.record) === 0) {
    if (hasEqualContent(local, incoming)) return "unchanged";
    // Two phones share a device id once a device backup of one is restored on the other.
    advanceStamp(tx, TABLES_BY_TYPE[local.type], local.record.id, incoming.record.updatedAt + 1);
  }
  if (incoming.record.deleted) return "unchanged";
  return local.record.deleted ? "keptDeletion" : "keptEdit";
}

/** A photo that was added or edited after the deletion counts as the last write to its hike. */
function mergeHikeTombstone(tx: Database, tombstone: Hike): MergeOutcome {
  const photos = listPhotosOfHike(tx, tombstone.id);
  if (photos.some((photo) => photo.updatedAt > tombstone.updatedAt)) {
    advanceStamp(tx, TABLES_BY_TYPE.hike, tombstone.id, tombstone.updatedAt + 1);
    return "keptEdit";
  }
  saveEntry(tx, { type: "hike", record: tombstone });
  deleteTrack(tx, tombstone.id);
  // The deleting device wrote no tombstones for the photos that had not reached it.
  for (const photo of photos) saveEntry(tx, createPhotoTombstone(photo, tombstone));
  return "deleted";
}

/** Derived from the two stamps alone, so that every device writes the same tombstone. */
export function createPhotoTombstone(photo: Photo, hikeTombstone: Hike): RecordEntry {
  const updatedAt = Math.max(hikeTombstone.updatedAt, photo.updatedAt + 1);
  const { updatedBy } = hikeTombstone;
  return { type: "photo", record: { ...photo, ...ERASED_PHOTO, updatedAt, updatedBy, deleted: true } };
}
