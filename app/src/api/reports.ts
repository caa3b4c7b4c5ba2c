import { SECOND_MS } from "@/constants/time";
import type { ReportsResponse } from "@/types/api";

import { sendRequest, type Api } from "./request";

/** The server has to ask the community site first. */
const REPORTS_TIMEOUT_MS = 30 * SECOND_MS;

export function fetchReports(api: Api, searchText: string, abortSignal: AbortSignal): Promise<ReportsResponse> {
  const params = { query: { q: searchText } };
  return sendRequest(api, (client, signal) => client.GET("/reports", { params, signal }), {
    signal: abortSignal,
    timeoutMs: REPORTS_TIMEOUT_MS,
  });
}

export async function fetchReportGpx(api: Api, reportId: number, abortSignal: AbortSignal): Promise<Uint8Array> {
  const params = { path: { id: reportId } };
  const buffer = await sendRequest(
    api,
    (client, signal) => client.GET("/reports/{id}/gpx", { params, signal, parseAs: "arrayBuffer" }),
    { signal: abortSignal, timeoutMs: REPORTS_TIMEOUT_MS },
  );
  return new Uint8Array(buffer);
}
