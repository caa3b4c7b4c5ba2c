import { useTranslation } from "react-i18next";

import { useCancellableTask, type TaskState } from "@/hooks/app/useCancellableTask";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import { createBackup } from "@/services/backup/create-backup";

/** Hands a backup to the share sheet. */
export function useCreateBackup(): TaskState & { shareBackup(): Promise<void> } {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useToast();
  const { runTask, ...taskState } = useCancellableTask();

  async function shareBackup(): Promise<void> {
    try {
      const backup = await runTask((signal, onProgress) => createBackup(context, signal, onProgress));
      if (!backup) return;
      await context.platform.sharing.shareFile(backup.zipPath, "zip");
      if (backup.incompleteCount > 0) showToast(t("backup.create.incomplete", { count: backup.incompleteCount }));
    } catch {
      showToast(t("backup.create.failed"));
    }
  }

  return { ...taskState, shareBackup };
}
