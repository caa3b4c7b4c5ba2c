import type { UseMutationResult } from "@tanstack/react-query";

import { deleteRoute, updateRoute } from "@/db/route-repository";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";
import { savePlannedRoute, type PlannedRouteInput } from "@/services/plan/planned-route";
import type { PlannedRoute } from "@/types/records";

type RouteChanges = Partial<Pick<PlannedRoute, "name" | "plannedDate">>;

export function useSaveRoute(): UseMutationResult<string, Error, PlannedRouteInput> {
  return useRecordMutation(savePlannedRoute);
}

export function useUpdateRoute(routeId: string): UseMutationResult<void, Error, RouteChanges> {
  return useRecordMutation(({ db }, changes: RouteChanges) => updateRoute(db, routeId, changes));
}

export function useDeleteRoute(routeId: string): UseMutationResult<void, Error, void> {
  return useRecordMutation(({ db }) => deleteRoute(db, routeId));
}
