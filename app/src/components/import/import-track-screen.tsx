import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useImportSession } from "@/hooks/import/useImportSession";
import { editCandidate, listCandidates } from "@/services/import/file-results";
import type { ScreenProps } from "@/types/navigation";

import { CandidateForm } from "./candidate-form";

/** One track of a batch. Its edits go back to the batch, which saves them. */
export function ImportTrackScreen({ navigation, route }: ScreenProps<"ImportTrack">): ReactElement | null {
  const { importId, candidateId } = route.params;
  const { t } = useTranslation();
  const { session, editResults } = useImportSession(importId);
  const candidate = listCandidates(session?.results ?? []).find(({ id }) => id === candidateId);
  if (!candidate) return null;
  return (
    <CandidateForm
      title={t("gpx.preview.title")}
      candidate={candidate}
      getSubmitLabel={() => t("common.actions.done")}
      onSubmit={(choices) => {
        editResults((results) => editCandidate(results, candidateId, choices));
        navigation.goBack();
      }}
    />
  );
}
