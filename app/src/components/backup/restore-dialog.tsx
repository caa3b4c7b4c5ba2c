import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/dialog/dialog";
import { ProgressDialog } from "@/components/dialog/progress-dialog";
import { Text } from "@/components/display/text";
import type { ButtonProps } from "@/components/form/button";
import type { RestoreFlow } from "@/hooks/backup/useRestoreBackup";
import { useFormatter } from "@/hooks/settings/useFormatter";

import { RestoreSummaryRows } from "./restore-summary-rows";

interface Props {
  flow: RestoreFlow;
}

/** The dialog of the flow's current step. */
export function RestoreDialog({
  flow: { step, fraction, cancelTask, mergeBackup, closeFlow },
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();

  if (fraction !== null) {
    const title = t(step.name === "idle" ? "backup.restore.opening" : "backup.restore.merging");
    return <ProgressDialog title={title} fraction={fraction} onCancel={cancelTask} />;
  }

  switch (step.name) {
    case "idle":
      return null;
    case "opened":
      return (
        <Dialog
          title={t("backup.restore.question")}
          onDismiss={closeFlow}
          buttons={[
            { label: t("common.actions.cancel"), variant: "text", onPress: closeFlow },
            { label: t("backup.restore.confirm"), onPress: () => void mergeBackup(step.backup) },
          ]}
        >
          <Text variant="bodyStrong">
            {t("backup.restore.createdAt", { time: formatter.formatDateTime(step.backup.createdAt) })}
          </Text>
          <Text color="onSurfaceVariant">{t("backup.restore.explanation")}</Text>
        </Dialog>
      );
    case "restored": {
      const doneButton: ButtonProps = { label: t("common.actions.done"), onPress: closeFlow };
      const undeleteButton: ButtonProps = {
        label: t("backup.summary.undelete"),
        variant: "tonal",
        onPress: () => void mergeBackup(step.backup, { shouldUndelete: true }),
      };
      return (
        <Dialog
          title={t("backup.summary.title")}
          onDismiss={closeFlow}
          buttons={step.summary.keptDeletion ? [undeleteButton, doneButton] : [doneButton]}
        >
          <RestoreSummaryRows summary={step.summary} />
        </Dialog>
      );
    }
    case "failed":
      return (
        <Dialog
          title={t(`backup.errors.${step.errorCode}.title`)}
          onDismiss={closeFlow}
          buttons={[{ label: t("common.actions.close"), onPress: closeFlow }]}
        >
          <Text color="onSurfaceVariant">{t(`backup.errors.${step.errorCode}.message`)}</Text>
        </Dialog>
      );
  }
}
