import { atom } from "jotai/vanilla";
import pLimit from "p-limit";

import { listUncheckedHikeIds, markHikeChecked, saveDetectedSummits } from "@/db/ascent-repository";
import { findHike, findTrack } from "@/db/hike-repository";
import type { ServiceContext } from "@/services/context";
import { publishRecordEdit } from "@/services/record-changes";
import { yieldToEventLoop } from "@/utils/task/progress";

import { findTrackSummits } from "./track-summits";

/** The screens are refreshed after this many hikes. */
const BATCH_SIZE = 20;

/** The hikes whose last detection was incomplete. Only `retryDeferredHikes` attempts them again. */
export const deferredHikeIdsAtom = atom<ReadonlySet<string>>(new Set<string>());

const mutexAtom = atom(() => pLimit(1));

/** Detects and saves the summits of each pending hike that is not deferred. Calls run one after another. */
export function detectPendingSummits(context: ServiceContext): Promise<void> {
  return context.store.get(mutexAtom)(processPendingHikes, context);
}

export function retryDeferredHikes(context: ServiceContext): Promise<void> {
  return context.store.get(mutexAtom)(() => {
    context.store.set(deferredHikeIdsAtom, new Set());
    return processPendingHikes(context);
  });
}

async function processPendingHikes(context: ServiceContext): Promise<void> {
  for (let hikeIds = listNextBatch(context); hikeIds.length > 0; hikeIds = listNextBatch(context)) {
    for (const hikeId of hikeIds) {
      // Lets the screens respond between the hikes of a large import.
      await yieldToEventLoop();
      const isComplete = await checkHike(context, hikeId).catch(() => false);
      if (!isComplete) context.store.set(deferredHikeIdsAtom, (deferredIds) => new Set(deferredIds).add(hikeId));
    }
    await publishRecordEdit(context);
  }
}

function listNextBatch({ db, store }: ServiceContext): string[] {
  const deferredIds = store.get(deferredHikeIdsAtom);
  return listUncheckedHikeIds(db)
    .filter((hikeId) => !deferredIds.has(hikeId))
    .slice(0, BATCH_SIZE);
}

/** Saves the summits that the known peaks give, and returns whether all peaks along the track were known. */
async function checkHike(context: ServiceContext, hikeId: string): Promise<boolean> {
  const track = findTrack(context.db, hikeId);
  if (!track) return false;
  const { items, freshness } = await findTrackSummits(context, track);
  // The hike may have been deleted while the peaks were loading.
  const hike = findHike(context.db, hikeId);
  if (!hike) return false;
  const isComplete = freshness.state !== "unchecked";
  context.db.transaction((tx) => {
    saveDetectedSummits(tx, hike, items);
    if (isComplete) markHikeChecked(tx, hikeId);
  });
  return isComplete;
}
