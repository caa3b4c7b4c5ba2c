import { replaceEqualDeep } from "@tanstack/react-query";
import { atom } from "jotai/vanilla";

import type { ServiceContext } from "@/services/context";
import type { AccessProblem, LocationAccess } from "@/types/location";
import { findAccessProblem } from "@/utils/location/access";

/** Null until the first check. Subscribers are notified only when a field changes. */
export const locationAccessAtom = atom<LocationAccess | null>(null);

/** Reads and publishes the current access, without a prompt. */
export async function refreshLocationAccess({ platform, store }: ServiceContext): Promise<LocationAccess> {
  const access = await platform.location.getAccess();
  store.set(locationAccessAtom, (previousAccess) => replaceEqualDeep(previousAccess, access));
  return access;
}

/** Prompts for the precise foreground permission if it is missing and the system still allows a prompt. */
export async function requestForegroundAccess(context: ServiceContext): Promise<LocationAccess> {
  const access = await refreshLocationAccess(context);
  const problem = findAccessProblem(access);
  if (problem === null || problem === "servicesOff") return access;
  await context.platform.location.requestForegroundPermission();
  return refreshLocationAccess(context);
}

/** Opens the system screen on which the user can resolve `problem`. */
export function openAccessSettings({ platform }: ServiceContext, problem: AccessProblem): Promise<void> {
  return problem === "servicesOff"
    ? platform.location.openServiceSettings()
    : platform.systemSettings.openAppSettings();
}
