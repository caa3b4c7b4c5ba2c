import { SECOND_MS } from "@/constants/time";
import type { RouteRequest, RouteResponse } from "@/types/api";

import { sendRequest, type Api, type RequestOptions } from "./request";

const ROUTING_TIMEOUT_MS = 15 * SECOND_MS;

export function fetchRoute(api: Api, body: RouteRequest, options: RequestOptions): Promise<RouteResponse> {
  return sendRequest(api, (client, signal) => client.POST("/route", { body, signal }), {
    timeoutMs: ROUTING_TIMEOUT_MS,
    ...options,
  });
}
