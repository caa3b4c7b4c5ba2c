import { useState } from "react";

import type { RouteDraft } from "@/types/plan";
import type { Waypoint } from "@/types/records";

export interface DraftHistory {
  draft: RouteDraft;
  hasEdits: boolean;
  setOptions(options: Partial<Omit<RouteDraft, "waypoints">>): void;
  editWaypoints(applyEdit: (waypoints: Waypoint[]) => Waypoint[]): void;
  undoEdit(): void;
}

export function useDraftHistory(createInitialDraft: () => RouteDraft): DraftHistory {
  // The current draft first, the initial one last.
  const [history, setHistory] = useState(() => [createInitialDraft()]);
  return {
    draft: history[0],
    hasEdits: history.length > 1,
    setOptions: (options) => setHistory((drafts) => [{ ...drafts[0], ...options }, ...drafts]),
    editWaypoints: (applyEdit) =>
      setHistory((drafts) => [{ ...drafts[0], waypoints: applyEdit(drafts[0].waypoints) }, ...drafts]),
    undoEdit: () => setHistory((drafts) => (drafts.length > 1 ? drafts.slice(1) : drafts)),
  };
}
