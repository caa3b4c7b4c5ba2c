import { atom } from "jotai/vanilla";

import { isServerHealthy } from "@/api/health";
import { queryKeys } from "@/constants/query-keys";
import type { ServiceContext } from "@/services/context";

/** Whether the server answered its last health check. The phone's network state alone says little on a mountain. */
export const isOnlineAtom = atom(true);

const pendingCheckAtom = atom<{ result: Promise<boolean> } | null>(null);

/** Asks the server whether it is reachable and publishes the answer. Concurrent calls share one request. */
export function checkConnection(context: ServiceContext): Promise<boolean> {
  const pendingCheck = context.store.get(pendingCheckAtom) ?? { result: runHealthCheck(context) };
  context.store.set(pendingCheckAtom, pendingCheck);
  return pendingCheck.result;
}

async function runHealthCheck({ api, store, queryClient }: ServiceContext): Promise<boolean> {
  const isOnline = await isServerHealthy(api);
  store.set(pendingCheckAtom, null);
  if (isOnline !== store.get(isOnlineAtom)) {
    store.set(isOnlineAtom, isOnline);
    void queryClient.invalidateQueries({ queryKey: queryKeys.mapData });
  }
  return isOnline;
}
