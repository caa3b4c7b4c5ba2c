import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/form/button";
import { Screen } from "@/components/layout/screen";
import { IllustratedMessage } from "@/components/status/illustrated-message";
import { TaskProgress } from "@/components/status/task-progress";

interface Props {
  phase: "reading" | "saving";
  fraction: number;
  onCancel(): void;
}

export function ImportProgress({ phase, fraction, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(`gpx.progress.${phase}.title`);
  return (
    <Screen
      title={t("gpx.title")}
      onBack={onCancel}
      footer={<Button variant="tonal" label={t("common.actions.cancel")} onPress={onCancel} />}
    >
      <IllustratedMessage illustration="download" title={title} message={t(`gpx.progress.${phase}.message`)}>
        <TaskProgress fraction={fraction} label={title} />
      </IllustratedMessage>
    </Screen>
  );
}
