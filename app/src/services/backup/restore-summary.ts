import { findEntry } from "@/db/sync/entry-repository";
import type { MergeOutcome } from "@/services/sync/merge";
import type { Database } from "@/types/database";
import type { RecordEntry, RecordType } from "@/types/sync";

export type RestoreOutcome = "restored" | "unchanged" | "keptEdit" | "keptDeletion" | "damaged" | "deleted";

export type RecordCounts = Partial<Record<RecordType, number>>;

export type RestoreSummary = Partial<Record<RestoreOutcome, RecordCounts>>;

/** Adds `entry` to `summary`, unless the user would not think of it as an item of the backup. */
export function countOutcome(db: Database, summary: RestoreSummary, entry: RecordEntry, outcome: MergeOutcome): void {
  const isLink = entry.type === "ascent" || entry.type === "collectionMember";
  const isSummitWithoutNote = entry.type === "summit" && entry.record.note === "";
  const isIneffectiveTombstone = entry.record.deleted && outcome !== "deleted";
  if (isLink || isSummitWithoutNote || isIneffectiveTombstone) return;
  const counts = (summary[getRestoreOutcome(db, entry, outcome)] ??= {});
  counts[entry.type] = (counts[entry.type] ?? 0) + 1;
}

function getRestoreOutcome(db: Database, entry: RecordEntry, outcome: MergeOutcome): RestoreOutcome {
  if (outcome === "added" || outcome === "updated") return "restored";
  if (outcome === "needsAttachments") return "damaged";
  if (outcome !== "needsHike") return outcome;
  const hike = entry.type === "photo" ? findEntry(db, { type: "hike", id: entry.record.hikeId }) : null;
  return hike?.record.deleted ? "keptDeletion" : "damaged";
}
