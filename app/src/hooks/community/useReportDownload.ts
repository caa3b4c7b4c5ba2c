import { useEffect, useState, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { fetchReportGpx } from "@/api/reports";
import { ApiError } from "@/api/request";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import { useOpenGpxPreview } from "@/hooks/import/useOpenGpxPreview";
import type { Report } from "@/types/api";

interface ReportDownload {
  /** The report whose track is being downloaded. */
  report: Report | null;
  start(report: Report): void;
  cancel(): void;
}

/** Downloads a report's track and opens the import preview. Another download or leaving the screen aborts it. */
export function useReportDownload(): ReportDownload {
  const { t } = useTranslation();
  const { api } = useServiceContext();
  const showToast = useToast();
  const openGpxPreview = useOpenGpxPreview();
  const [report, setReport] = useState<Report | null>(null);

  const downloadTrack = useEffectEvent(async ({ id, title }: Report, signal: AbortSignal) => {
    try {
      openGpxPreview({ name: title, bytes: await fetchReportGpx(api, id, signal) });
    } catch (error) {
      const isMissing = error instanceof ApiError && error.body.code === "not_found";
      if (!signal.aborted) showToast(t(isMissing ? "community.trackMissing" : "community.downloadFailed"));
    }
  });

  useEffect(() => {
    if (!report) return;
    const controller = new AbortController();
    void downloadTrack(report, controller.signal).then(() => {
      if (!controller.signal.aborted) setReport(null);
    });
    return () => controller.abort();
  }, [report]);

  return { report, start: setReport, cancel: () => setReport(null) };
}
