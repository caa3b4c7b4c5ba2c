/** Moves attachments between this device and the files of the cloud or of a backup. */
import { findEncodedTrack, saveEncodedTrack } from "@/db/hike-repository";
import type { ServiceContext } from "@/services/context";
import { checkStorageReserve } from "@/services/files/storage-reserve";
import { deletePhotoFiles } from "@/services/photo/delete-photos";
import type { RecordEntry, RecordKey } from "@/types/sync";
import { sumValues } from "@/utils/array/arrays";
import { decodeTrackFile, getTrackPath, isCompleteJpeg, listAttachmentPaths } from "@/utils/sync/attachment-files";
import { encodeJsonFile } from "@/utils/sync/json-file";
import { getRecordKey } from "@/utils/sync/record-entries";

import { mergeRecord, type MergeOutcome } from "./merge";

interface Attachment {
  path: string;
  bytes: Uint8Array;
}

/** Resolves to null if no file exists at `path`. */
type FileReader = (path: string) => Promise<Uint8Array | null>;

/** Returns null if this device lacks one of the record's attachments. */
export async function readLocalAttachments(
  { db, platform: { documents } }: ServiceContext,
  key: RecordKey,
): Promise<Attachment[] | null> {
  if (key.type === "hike") {
    const encodedTrack = findEncodedTrack(db, key.id);
    return encodedTrack === null ? null : [{ path: getTrackPath(key.id), bytes: encodeJsonFile(encodedTrack) }];
  }
  return readAttachments(key, async (path) => ((await documents.hasFile(path)) ? documents.readBytes(path) : null));
}

/** Reads the attachments only if the merge needs them. Gives "needsAttachments" if one is missing or damaged. */
export async function mergeWithAttachments(
  context: ServiceContext,
  entry: RecordEntry,
  readFile: FileReader,
): Promise<MergeOutcome> {
  const outcome = context.db.transaction((tx) => mergeRecord(tx, entry));
  if (outcome !== "needsAttachments") return outcome;
  return entry.type === "hike" ? mergeHike(context, entry, readFile) : mergePhoto(context, entry, readFile);
}

async function mergeHike(context: ServiceContext, entry: RecordEntry, readFile: FileReader): Promise<MergeOutcome> {
  const bytes = await readFile(getTrackPath(entry.record.id));
  const encodedTrack = bytes && decodeTrackFile(bytes);
  if (!encodedTrack) return "needsAttachments";
  await checkStorageReserve(context, encodedTrack.length);
  return context.db.transaction((tx) => {
    const outcome = mergeRecord(tx, entry, { areAttachmentsLoaded: true });
    if (outcome === "added") saveEncodedTrack(tx, entry.record.id, encodedTrack);
    return outcome;
  });
}

async function mergePhoto(context: ServiceContext, entry: RecordEntry, readFile: FileReader): Promise<MergeOutcome> {
  const attachments = await readAttachments(getRecordKey(entry), readFile);
  if (!attachments?.every(({ bytes }) => isCompleteJpeg(bytes))) return "needsAttachments";
  const sizeBytes = sumValues(attachments, ({ bytes }) => bytes.length);
  await checkStorageReserve(context, sizeBytes);
  for (const { path, bytes } of attachments) await context.platform.documents.writeFile(path, bytes);
  const outcome = context.db.transaction((tx) => mergeRecord(tx, entry, { areAttachmentsLoaded: true }));
  // The user may have deleted the hike while the files were loading.
  if (outcome === "needsHike" || outcome === "keptDeletion") await deletePhotoFiles(context, entry.record.id);
  return outcome;
}

async function readAttachments(key: RecordKey, readFile: FileReader): Promise<Attachment[] | null> {
  const attachments: Attachment[] = [];
  for (const path of listAttachmentPaths(key)) {
    const bytes = await readFile(path);
    if (!bytes) return null;
    attachments.push({ path, bytes });
  }
  return attachments;
}
