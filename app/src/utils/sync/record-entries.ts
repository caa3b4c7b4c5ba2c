import type { SyncedRecord } from "@/types/records";
import type { RecordEntry, RecordKey } from "@/types/sync";

import { recordEntrySchema } from "./record-schemas";

type Stamp = Pick<SyncedRecord, "updatedAt" | "updatedBy">;

export function getRecordKey({ type, record }: RecordEntry): RecordKey {
  return { type, id: record.id };
}

/** Positive if `first` is the later write, negative if `second` is, and 0 for equal stamps. */
export function compareStamps(first: Stamp, second: Stamp): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt - second.updatedAt;
  if (first.updatedBy === second.updatedBy) return 0;
  return first.updatedBy > second.updatedBy ? 1 : -1;
}

export function hasEqualContent(first: RecordEntry, second: RecordEntry): boolean {
  return serializeContent(first) === serializeContent(second);
}

/** Parsing puts the keys in one order. A route's `restrictionHits` change without a new stamp, and are left out. */
function serializeContent(entry: RecordEntry): string {
  return JSON.stringify({ ...recordEntrySchema.parse(entry).record, restrictionHits: undefined });
}
