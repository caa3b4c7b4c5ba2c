import { listFileCandidates } from "@/services/import/file-results";
import type { FileResult, ImportCandidate, ImportErrorCode } from "@/services/import/import-types";

export const BATCH_FILTERS = ["all", "duplicates", "undated", "failed"] as const;

export type BatchFilter = (typeof BATCH_FILTERS)[number];

export type BatchItem =
  | { type: "candidate"; key: string; candidate: ImportCandidate; isLastOfFile: boolean }
  | { type: "merge"; key: string; result: FileResult }
  | { type: "failure"; key: string; fileName: string; errorCode: ImportErrorCode };

const FILTER_CONDITIONS: Record<BatchFilter, (item: BatchItem) => boolean> = {
  all: () => true,
  duplicates: (item) => item.type === "candidate" && item.candidate.duplicate !== null,
  undated: (item) => item.type === "candidate" && item.candidate.localDate === null,
  failed: (item) => item.type === "failure",
};

/** The rows of the batch preview: one per track or failed file, and a merge switch above the tracks of one file. */
export function createBatchItems(results: FileResult[]): BatchItem[] {
  return results.flatMap((result): BatchItem[] => {
    const { id, name, errorCode, mergedCandidate } = result;
    if (errorCode) return [{ type: "failure", key: id, fileName: name, errorCode }];
    const items = listFileCandidates(result).map((candidate, index, candidates): BatchItem => ({
      type: "candidate",
      key: candidate.id,
      candidate,
      isLastOfFile: index === candidates.length - 1,
    }));
    return mergedCandidate ? [{ type: "merge", key: id, result }, ...items] : items;
  });
}

export function filterBatchItems(items: BatchItem[], filter: BatchFilter): BatchItem[] {
  return items.filter(FILTER_CONDITIONS[filter]);
}
