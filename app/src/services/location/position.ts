import { MAX_POSITION_AGE_MS } from "@/constants/limits";
import { SECOND_MS } from "@/constants/time";
import type { ServiceContext } from "@/services/context";
import type { LivePosition, UserPosition } from "@/types/location";

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

/** The position that the system has cached, at any age. Never prompts; null without permission. */
export function findLastKnownPosition({ platform }: ServiceContext): Promise<UserPosition | null> {
  return platform.location.getLastKnownPosition().catch(() => null);
}

/** Calls `listener` with each new position, or never if access is missing. Returns a function that unsubscribes. */
function subscribeToPosition({ platform }: ServiceContext, listener: (position: UserPosition) => void): () => void {
  const subscription = platform.location.watchPosition(listener).catch(() => null);
  return () => void subscription.then((stopWatching) => stopWatching?.());
}

/** Like `subscribeToPosition`, and repeats the last position as stale when none follows within MAX_POSITION_AGE_MS. */
export function subscribeToLivePosition(
  context: ServiceContext,
  listener: (position: LivePosition) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = subscribeToPosition(context, (position) => {
    clearTimeout(timer);
    timer = setTimeout(() => listener({ ...position, isStale: true }), MAX_POSITION_AGE_MS);
    listener({ ...position, isStale: false });
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Waits for a position. Never prompts; null after POSITION_TIMEOUT_MS. */
export function findCurrentPosition(context: ServiceContext): Promise<UserPosition | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => settleResult(null), POSITION_TIMEOUT_MS);
    // Deferred, because the listener may be called before `unsubscribe` is assigned.
    const unsubscribe = subscribeToPosition(context, (position) => queueMicrotask(() => settleResult(position)));

    function settleResult(position: UserPosition | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(position);
    }
  });
}
