import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CreateBackupRow } from "@/components/backup/create-backup-row";
import { RestoreBackupRow } from "@/components/backup/restore-backup-row";
import { ExportAllRow } from "@/components/gpx/export-all-row";
import { Panel } from "@/components/layout/panel";
import { RowGroup } from "@/components/layout/row-group";
import { OfflineAreasRow } from "@/components/offline/offline-areas-row";

export function DataPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel title={t("gpx.export.panelTitle")}>
      <RowGroup>
        <OfflineAreasRow />
        <ExportAllRow />
        <CreateBackupRow />
        <RestoreBackupRow />
      </RowGroup>
    </Panel>
  );
}
