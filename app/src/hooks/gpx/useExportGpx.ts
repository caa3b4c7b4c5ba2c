import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import { exportGpx, type ExportSubject } from "@/services/gpx/export-gpx";

/** Opens the share sheet for a hike or a planned route, and tells the user of a failure. */
export function useExportGpx(): UseMutationResult<void, Error, ExportSubject> {
  const context = useServiceContext();
  const showToast = useToast();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (subject) => exportGpx(context, subject),
    onError: () => showToast(t("gpx.export.failed")),
  });
}
