import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { CloudError, type CloudCredentials, type CloudErrorCode } from "@/platform/cloud-store";
import { runWithTimeout } from "@/utils/request/timeout";

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const TRANSFER_TIMEOUT_MS = 3 * MINUTE_MS;

const ERROR_CODES_BY_STATUS: Record<number, CloudErrorCode | undefined> = {
  400: "wrongUrl",
  401: "wrongPassword",
  403: "forbidden",
  404: "wrongUrl",
  405: "wrongUrl",
  409: "wrongUrl",
  413: "storageFull",
  501: "wrongUrl",
  507: "storageFull",
};

export interface WebDavConnection {
  fetchResource: typeof fetch;
  credentials: CloudCredentials;
  signal?: AbortSignal;
}

interface WebDavRequest {
  method: "PROPFIND" | "GET" | "PUT" | "MKCOL" | "DELETE";
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  /** An error status that is returned rather than thrown. */
  acceptedStatus?: number;
}

interface WebDavResponse {
  status: number;
  bytes: Uint8Array;
}

/** Sends one request over HTTPS and reads the whole response. Throws CloudError. */
export async function sendWebDavRequest(connection: WebDavConnection, request: WebDavRequest): Promise<WebDavResponse> {
  const { method, url, acceptedStatus } = request;
  if (!url.startsWith("https://")) throw new CloudError("wrongUrl");
  const timeoutMs = method === "GET" || method === "PUT" ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  let response: WebDavResponse;
  try {
    response = await runWithTimeout(
      (signal) => fetchResponse({ ...connection, signal }, request),
      timeoutMs,
      connection.signal,
    );
  } catch (error) {
    throw new CloudError("unreachable", { cause: error });
  }
  const { status } = response;
  if ((status >= 200 && status < 300) || status === acceptedStatus) return response;
  throw new CloudError(status < 400 ? "redirected" : (ERROR_CODES_BY_STATUS[status] ?? "serverError"));
}

async function fetchResponse(
  { fetchResource, credentials, signal }: WebDavConnection,
  { method, url, headers, body }: WebDavRequest,
): Promise<WebDavResponse> {
  const response = await fetchResource(url, {
    method,
    headers: { ...headers, Authorization: createAuthorization(credentials), "Cache-Control": "no-cache, no-store" },
    body: body as BodyInit | undefined,
    // A followed redirect could carry the password to another host or to plain HTTP.
    redirect: "manual",
    // A session cookie would outlast a change of the account.
    credentials: "omit",
    signal,
  });
  return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
}

function createAuthorization({ username, password }: CloudCredentials): string {
  return `Basic ${btoa(String.fromCharCode(...new TextEncoder().encode(`${username}:${password}`)))}`;
}
