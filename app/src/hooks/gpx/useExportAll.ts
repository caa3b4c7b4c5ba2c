import { useState } from "react";
import { useTranslation } from "react-i18next";

import { queryKeys } from "@/constants/query-keys";
import { listExportableHikes } from "@/db/export-repository";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import { useRecordQuery } from "@/hooks/records/useRecordQuery";
import { createHikeArchive } from "@/services/gpx/export-gpx";

interface ExportAll {
  hikeCount: number;
  /** Null unless an export is running. */
  fraction: number | null;
  startExport(): Promise<void>;
  cancelExport(): void;
}

/** Shares every hike as a zip of GPX files. */
export function useExportAll(): ExportAll {
  const context = useServiceContext();
  const showToast = useToast();
  const { t } = useTranslation();
  const hikeCount = useRecordQuery(queryKeys.exportableHikeCount, (db) => listExportableHikes(db).length).data ?? 0;
  const [controller, setController] = useState<AbortController | null>(null);
  const [fraction, setFraction] = useState(0);

  async function startExport(): Promise<void> {
    const newController = new AbortController();
    setController(newController);
    setFraction(0);
    try {
      const { zipPath, missingCount } = await createHikeArchive(context, newController.signal, setFraction).finally(
        () => setController(null),
      );
      await context.platform.sharing.shareFile(zipPath, "zip");
      if (missingCount > 0) showToast(t("gpx.export.missing", { count: missingCount }));
    } catch {
      if (!newController.signal.aborted) showToast(t("gpx.export.failed"));
    }
  }

  return { hikeCount, fraction: controller && fraction, startExport, cancelExport: () => controller?.abort() };
}
