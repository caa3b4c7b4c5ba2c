import { useAtomValue } from "jotai";

import { locationAccessAtom } from "@/services/location/location-access";
import type { LocationAccess } from "@/types/location";

/** Null until the first check has finished. */
export function useLocationAccess(): LocationAccess | null {
  return useAtomValue(locationAccessAtom);
}
