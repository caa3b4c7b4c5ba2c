import { useAtomValue } from "jotai";

import { isOnlineAtom } from "@/services/connection/connection-state";

export function useIsOnline(): boolean {
  return useAtomValue(isOnlineAtom);
}
