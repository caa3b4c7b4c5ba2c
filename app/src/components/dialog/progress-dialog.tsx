import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TaskProgress } from "@/components/status/task-progress";

import { Dialog } from "./dialog";

interface Props {
  title: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel(): void;
}

export function ProgressDialog({ title, fraction, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      // A stray tap beside the dialog must not abort a long task.
      onDismiss={() => {}}
      buttons={[{ label: t("common.actions.cancel"), variant: "tonal", onPress: onCancel }]}
    >
      <TaskProgress fraction={fraction} label={title} />
    </Dialog>
  );
}
