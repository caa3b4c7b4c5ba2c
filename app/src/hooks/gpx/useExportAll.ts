import { useTranslation } from "react-i18next";

import { queryKeys } from "@/constants/query-keys";
import { sumHikes } from "@/db/archive-repository";
import { useCancellableTask } from "@/hooks/app/useCancellableTask";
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
  const hikeCount = useRecordQuery(queryKeys.hikeCount, (db) => sumHikes(db, {}).hikeCount).data ?? 0;
  const { fraction, runTask, cancelTask } = useCancellableTask();

  async function startExport(): Promise<void> {
    try {
      const zipPath = await runTask((signal, onProgress) => createHikeArchive(context, signal, onProgress));
      if (zipPath) await context.platform.sharing.shareFile(zipPath, "zip");
    } catch {
      showToast(t("gpx.export.failed"));
    }
  }

  return { hikeCount, fraction, startExport, cancelExport: cancelTask };
}
