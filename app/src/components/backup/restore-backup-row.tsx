import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/layout/list-row";
import { useRestoreBackup } from "@/hooks/backup/useRestoreBackup";

import { RestoreDialog } from "./restore-dialog";

export function RestoreBackupRow(): ReactElement {
  const { t } = useTranslation();
  const flow = useRestoreBackup();
  return (
    <>
      <ListRow
        icon="backup-restore"
        title={t("backup.restore.title")}
        description={t("backup.restore.description")}
        onPress={flow.pickBackup}
      />
      <RestoreDialog flow={flow} />
    </>
  );
}
