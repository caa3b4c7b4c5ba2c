import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/status/empty-state";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useImportSession } from "@/hooks/import/useImportSession";
import { usePickFiles } from "@/hooks/import/usePickFiles";
import { useSaveImport } from "@/hooks/import/useSaveImport";
import { editCandidate } from "@/services/import/file-results";
import { discardImport } from "@/services/import/import-session";
import type { ScreenProps } from "@/types/navigation";

import { BatchPreview } from "./batch-preview";
import { CandidateForm } from "./candidate-form";
import { ImportProgress } from "./import-progress";

export function ImportPreviewScreen({ navigation, route }: ScreenProps<"ImportPreview">): ReactElement | null {
  const { importId } = route.params;
  const { t } = useTranslation();
  const context = useServiceContext();
  const { session, editResults } = useImportSession(importId);
  const saveImport = useSaveImport(importId);
  const pickOtherFiles = usePickFiles((newImportId) => navigation.replace("ImportPreview", { importId: newImportId }));
  useEffect(() => () => discardImport(context, importId), [context, importId]);

  if (!session) return null;
  const { phase, fraction, results, controller } = session;
  if (phase === "reading") return <ImportProgress phase={phase} fraction={fraction} onCancel={navigation.goBack} />;

  const [{ candidates, errorCode }] = results;
  if (results.length > 1 || candidates.length > 1) {
    if (phase === "saving")
      return <ImportProgress phase={phase} fraction={fraction} onCancel={() => controller.abort()} />;
    return (
      <BatchPreview
        results={results}
        onEdit={editResults}
        onOpenCandidate={(candidateId) => navigation.navigate("ImportTrack", { importId, candidateId })}
        onSave={saveImport}
        onPickOtherFiles={pickOtherFiles}
      />
    );
  }

  if (errorCode) {
    const action =
      session.source === "community"
        ? { label: t("common.actions.close"), onPress: navigation.goBack }
        : { label: t("gpx.chooseAnother"), onPress: pickOtherFiles };
    return (
      <Screen title={results[0].name} onBack={navigation.goBack}>
        <EmptyState
          illustration="storm"
          title={t(`gpx.errors.${errorCode}.title`)}
          message={t(`gpx.errors.${errorCode}.message`)}
          actions={[action]}
        />
      </Screen>
    );
  }

  const [candidate] = candidates;
  return (
    <CandidateForm
      title={t("gpx.title")}
      candidate={candidate}
      getSubmitLabel={(target) =>
        candidate.duplicate && target === "hike" ? t("gpx.preview.saveDuplicate") : t(`gpx.target.save.${target}`)
      }
      isSubmitting={phase === "saving"}
      onSubmit={(choices) => {
        editResults((current) => editCandidate(current, candidate.id, { ...choices, isSelected: true }));
        saveImport();
      }}
    />
  );
}
