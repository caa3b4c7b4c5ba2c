import { SECOND_MS } from "@/constants/time";

import { sendRequest, type Api } from "./request";

/** A connection that is slower than this counts as offline. */
const HEALTH_TIMEOUT_MS = 4 * SECOND_MS;

export async function isServerHealthy(api: Api): Promise<boolean> {
  try {
    const health = await sendRequest(api, (client, signal) => client.GET("/health", { signal }), {
      timeoutMs: HEALTH_TIMEOUT_MS,
    });
    return health.status === "ok";
  } catch {
    return false;
  }
}
