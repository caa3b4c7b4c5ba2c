import type { AccessProblem, LocationAccess } from "@/types/location";

export function findAccessProblem({ areServicesEnabled, permission, isPrecise }: LocationAccess): AccessProblem | null {
  // iOS reports the permission as denied while the services are off, so they are checked first.
  if (!areServicesEnabled) return "servicesOff";
  if (permission === "denied") return "denied";
  return isPrecise ? null : "approximate";
}

/** An approximate position is enough for the map, but not for a recording. */
export function canReadPosition(access: LocationAccess): boolean {
  return access.areServicesEnabled && access.permission !== "denied";
}
