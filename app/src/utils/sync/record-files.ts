import { TextDecoder } from "@exodus/bytes/encoding.js";
import { z } from "zod";

import type { RecordEntry } from "@/types/sync";
import { createRandomId } from "@/utils/record/ids";

import { decodeJsonFile, encodeJsonFile } from "./json-file";
import { recordEntrySchema } from "./record-schemas";

export const RECORD_DIRECTORY = "records";

const GENERATION_DIGIT_COUNT = 10;
const FILE_NAME_PATTERN = /^\d{10}-[\da-f-]{36}\.json$/;
const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const recordFileSchema = z.array(recordEntrySchema);

/** Validates `entries`, so that no file is written that a reader would reject. */
export function encodeRecordFile(entries: RecordEntry[]): Uint8Array {
  return encodeJsonFile(JSON.stringify(recordFileSchema.parse(entries)));
}

/** Returns null for a damaged file. Throws NewerFormatError. */
export function decodeRecordFile(bytes: Uint8Array): RecordEntry[] | null {
  return decodeJsonFile(bytes, recordFileSchema);
}

/** Every UUID in a file, which may be damaged. */
export function listMentionedIds(bytes: Uint8Array): string[] {
  return new TextDecoder().decode(bytes).match(UUID_PATTERN) ?? [];
}

/** A unique name that sorts after `latestName`. */
export function createRecordFileName(latestName: string | null): string {
  const generation = Number(latestName?.slice(0, GENERATION_DIGIT_COUNT) ?? 0) + 1;
  return `${String(generation).padStart(GENERATION_DIGIT_COUNT, "0")}-${createRandomId()}.json`;
}

export function isRecordFileName(name: string): boolean {
  return FILE_NAME_PATTERN.test(name);
}

export function getRecordFilePath(name: string): string {
  return `${RECORD_DIRECTORY}/${name}`;
}
