import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressDialog } from "@/components/dialog/progress-dialog";
import { ListRow } from "@/components/layout/list-row";
import { useCreateBackup } from "@/hooks/backup/useCreateBackup";

export function CreateBackupRow(): ReactElement {
  const { t } = useTranslation();
  const { fraction, cancelTask, shareBackup } = useCreateBackup();
  return (
    <>
      <ListRow
        icon="archive-arrow-up-outline"
        title={t("backup.create.title")}
        description={t("backup.create.description")}
        onPress={() => void shareBackup()}
      />
      {fraction !== null && (
        <ProgressDialog title={t("backup.create.progress")} fraction={fraction} onCancel={cancelTask} />
      )}
    </>
  );
}
