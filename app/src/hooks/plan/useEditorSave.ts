import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useLeaveConfirmation } from "@/hooks/app/useLeaveConfirmation";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { PlannedRoute } from "@/types/records";

import type { RouteEditorState } from "./useRouteEditor";
import { useSaveRoute } from "./useRouteMutations";

export interface EditorSave {
  /** The editor's heading. */
  title: string;
  suggestedName: string;
  isNaming: boolean;
  isPending: boolean;
  /** Saves an existing route at once, and asks for the name of a new one. */
  requestSave(): void;
  saveAs(name: string): void;
  cancelNaming(): void;
}

/** Saves the draft and opens the route. An imported route is saved as a copy, since routing changes its line. */
export function useEditorSave(editor: RouteEditorState, savedRoute: PlannedRoute | null): EditorSave {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const mutation = useSaveRoute();
  const markSaved = useLeaveConfirmation(editor.hasEdits, {
    title: t("plan.editor.discardTitle"),
    message: t("plan.editor.discardMessage"),
    cancelLabel: t("plan.editor.keepEditing"),
  });
  const [isNaming, setIsNaming] = useState(false);
  const { draft, routing, analysis } = editor;
  const replacedRoute = savedRoute?.source === "planned" ? savedRoute : null;
  const copyName = savedRoute && t("plan.editor.copyName", { name: savedRoute.name });
  const knownName = replacedRoute?.name ?? copyName ?? findGoalName(editor);

  function saveAs(name: string): void {
    if (!routing.route) return;
    const restrictionHits = analysis.zoneCheck.zones.map((zone) => zone.id);
    mutation.mutate(
      { routeId: replacedRoute?.id ?? null, name, draft, line: routing.route, restrictionHits },
      {
        onSuccess(routeId) {
          markSaved();
          if (replacedRoute) navigation.goBack();
          else navigation.replace("RouteDetail", { routeId });
        },
      },
    );
  }

  return {
    title: knownName ?? t("plan.newRoute"),
    suggestedName:
      knownName ?? t("plan.editor.defaultName", { date: formatter.formatDate(draft.plannedDate, "dayMonth") }),
    isNaming: isNaming && !mutation.isSuccess,
    isPending: mutation.isPending,
    requestSave: () => (replacedRoute ? saveAs(replacedRoute.name) : setIsNaming(true)),
    saveAs,
    cancelNaming: () => setIsNaming(false),
  };
}

/** The name of the route's highest summit, or else of its last named destination. */
function findGoalName({ draft, analysis }: RouteEditorState): string | null {
  const destinations = draft.waypoints.filter(({ kind }) => kind === "destination").reverse();
  return [...analysis.summits, ...destinations].find(({ name }) => name)?.name ?? null;
}
