import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressDialog } from "@/components/dialog/progress-dialog";
import { ListRow } from "@/components/layout/list-row";
import { useExportAll } from "@/hooks/gpx/useExportAll";
import { useFormatter } from "@/hooks/settings/useFormatter";

export function ExportAllRow(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { hikeCount, fraction, startExport, cancelExport } = useExportAll();
  const summary = t("gpx.count.hikes", { count: hikeCount, number: formatter.formatNumber(hikeCount) });
  return (
    <>
      <ListRow
        icon="folder-zip-outline"
        title={t("gpx.export.all")}
        description={hikeCount > 0 ? t("gpx.export.description", { summary }) : t("gpx.export.nothing")}
        onPress={hikeCount > 0 ? () => void startExport() : undefined}
      />
      {fraction !== null && (
        <ProgressDialog title={t("gpx.export.progress")} fraction={fraction} onCancel={cancelExport} />
      )}
    </>
  );
}
