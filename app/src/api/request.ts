import createClient, { type Client } from "openapi-fetch";

import { SECOND_MS } from "@/constants/time";
import type { ApiErrorBody } from "@/types/api";
import type { paths } from "@/types/api-schema";
import { runWithTimeout } from "@/utils/request/timeout";

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

export interface Api {
  client: Client<paths>;
  /** Called when a request fails without an answer from the server. */
  onConnectionFailure(): void;
}

export interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** The server answered with one of its error codes. */
export class ApiError extends Error {
  readonly body: ApiErrorBody;
  /** The response's Retry-After, which the server sends in seconds. */
  readonly retryAfterMs: number | null;

  constructor(body: ApiErrorBody, headers: Headers) {
    super(`The server refused the request with code ${body.code}.`);
    this.body = body;
    this.retryAfterMs = Number(headers.get("Retry-After")) * SECOND_MS || null;
  }
}

/** No usable answer: no network, a timeout, or a response from something else, such as a captive portal. */
export class ConnectionError extends Error {}

export function createApi(baseUrl: string, fetchResource: typeof fetch, onConnectionFailure: () => void): Api {
  return { client: createClient<paths>({ baseUrl, fetch: fetchResource }), onConnectionFailure };
}

/** Runs `call` with a timeout and returns its data. Throws ApiError, ConnectionError, or the abort's error. */
export async function sendRequest<Data>(
  api: Api,
  call: (client: Client<paths>, signal: AbortSignal) => Promise<{ data?: Data; error?: unknown; response: Response }>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<Data> {
  try {
    const { data, error, response } = await runWithTimeout(
      (callSignal) => call(api.client, callSignal),
      timeoutMs,
      signal,
    );
    if (response.ok) return data as Data;
    if (isErrorBody(error)) throw new ApiError(error, response.headers);
    throw new Error(`Unexpected response with status ${response.status}.`);
  } catch (error) {
    if (error instanceof ApiError || signal?.aborted) throw error;
    api.onConnectionFailure();
    throw new ConnectionError("The server did not answer.", { cause: error });
  }
}

function isErrorBody(body: unknown): body is ApiErrorBody {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}
