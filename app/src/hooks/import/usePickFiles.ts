import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import { startImport } from "@/services/import/import-session";

/** Returns a function that opens the file picker and, unless the user cancels, starts to import the chosen files. */
export function usePickFiles(onImportStarted: (importId: string) => void): () => void {
  const context = useServiceContext();
  const showToast = useToast();
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const files = await context.platform.documentPicker.pickFiles({ isMultiple: true });
      if (files.length > 0) onImportStarted(startImport(context, files, "gpx"));
    },
    onError: () => showToast(t("gpx.errors.readFailed.title")),
  });
  return () => {
    // The system rejects a second picker, which a double tap would open.
    if (!isPending) mutate();
  };
}
