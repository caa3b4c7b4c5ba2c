/** A longer step between two points starts a new track segment. */
export const MAX_STEP_M = 100_000;

const REPAIR_KINDS = ["droppedPoint", "splitStep", "ignoredTime", "ignoredElevation"] as const;

export type RepairKind = (typeof REPAIR_KINDS)[number];

/** How often the importer made each change to a track, so that the preview can say so. */
export type RepairCounts = Partial<Record<RepairKind, number>>;

export function countRepair(repairs: RepairCounts, kind: RepairKind, count = 1): void {
  repairs[kind] = (repairs[kind] ?? 0) + count;
}

export function listRepairs(repairs: RepairCounts): { kind: RepairKind; count: number }[] {
  return REPAIR_KINDS.flatMap((kind) => {
    const count = repairs[kind];
    return count ? { kind, count } : [];
  });
}

export function sumRepairs(repairsOfTracks: RepairCounts[]): RepairCounts {
  const total: RepairCounts = {};
  for (const { kind, count } of repairsOfTracks.flatMap(listRepairs)) countRepair(total, kind, count);
  return total;
}
