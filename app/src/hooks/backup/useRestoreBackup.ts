import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCancellableTask, type TaskState } from "@/hooks/app/useCancellableTask";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import { BackupError, type BackupErrorCode } from "@/services/backup/backup-format";
import { closeBackup, openBackup, type OpenedBackup } from "@/services/backup/open-backup";
import { restoreBackup } from "@/services/backup/restore-backup";
import type { RestoreSummary } from "@/services/backup/restore-summary";

type RestoreStep =
  | { name: "idle" }
  | { name: "opened"; backup: OpenedBackup }
  | { name: "restored"; backup: OpenedBackup; summary: RestoreSummary }
  | { name: "failed"; errorCode: BackupErrorCode | "localFailure" };

export interface RestoreFlow extends TaskState {
  step: RestoreStep;
  pickBackup(): void;
  mergeBackup(backup: OpenedBackup, options?: { shouldUndelete: boolean }): Promise<void>;
  closeFlow(): void;
}

/** The steps from picking a backup to the summary of its merge. */
export function useRestoreBackup(): RestoreFlow {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useToast();
  const { runTask, ...taskState } = useCancellableTask();
  const [step, setStep] = useState<RestoreStep>({ name: "idle" });
  const opening = useMutation({ mutationFn: openPickedFile, onError: showFailure });

  async function openPickedFile(): Promise<void> {
    const [file] = await context.platform.documentPicker.pickFiles({ isMultiple: false });
    const backup = file && (await runTask((signal, onProgress) => openBackup(context, file, signal, onProgress)));
    if (backup) setStep({ name: "opened", backup });
  }

  function pickBackup(): void {
    // The system rejects a second picker, which a double tap would open.
    if (!opening.isPending) opening.mutate();
  }

  async function mergeBackup(backup: OpenedBackup, options?: { shouldUndelete: boolean }): Promise<void> {
    try {
      const summary = await runTask((signal, onProgress) =>
        restoreBackup(context, backup, { ...options, signal, onProgress }),
      );
      if (summary) return setStep({ name: "restored", backup, summary });
      closeFlow();
      showToast(t("backup.restore.cancelled"));
    } catch (error) {
      showFailure(error);
    }
  }

  function showFailure(error: unknown): void {
    closeFlow();
    setStep({ name: "failed", errorCode: error instanceof BackupError ? error.code : "localFailure" });
  }

  function closeFlow(): void {
    if ("backup" in step) void closeBackup(context, step.backup);
    setStep({ name: "idle" });
  }

  return { ...taskState, step, pickBackup, mergeBackup, closeFlow };
}
