import { SECOND_MS } from "@/constants/time";
import type { RouteRequest, RouteResponse } from "@/types/api";

import { sendRequest, type Api } from "./request";

const ROUTING_TIMEOUT_MS = 15 * SECOND_MS;

export function fetchRoute(api: Api, body: RouteRequest, abortSignal: AbortSignal): Promise<RouteResponse> {
  return sendRequest(api, (client, signal) => client.POST("/route", { body, signal }), {
    signal: abortSignal,
    timeoutMs: ROUTING_TIMEOUT_MS,
  });
}
