import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { CloudError, type CloudCredentials, type CloudErrorCode } from "@/platform/cloud-store";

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

/** Sends one request over HTTPS and reads the whole response. Throws CloudError. */
export async function sendWebDavRequest(
  { fetchResource, credentials, signal }: WebDavConnection,
  { method, url, headers, body, acceptedStatus }: WebDavRequest,
): Promise<{ status: number; bytes: Uint8Array }> {
  if (!url.startsWith("https://")) throw new CloudError("wrongUrl");
  const timeoutController = new AbortController();
  const timeoutMs = method === "GET" || method === "PUT" ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  try {
    const response = await fetchResource(url, {
      method,
      headers: { ...headers, Authorization: createAuthorization(credentials), "Cache-Control": "no-cache, no-store" },
      body: body as BodyInit | undefined,
      // A followed redirect could carry the password to another host or to plain HTTP.
      redirect: "manual",
      // A session cookie would outlast a change of the account.
      credentials: "omit",
      signal: signal ? AbortSignal.any([signal, timeoutController.signal]) : timeoutController.signal,
    });
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (!response.ok && response.status !== acceptedStatus) throw new CloudError(getErrorCode(response.status));
    return { status: response.status, bytes };
  } catch (error) {
    throw error instanceof CloudError ? error : new CloudError("unreachable", { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

function createAuthorization({ username, password }: CloudCredentials): string {
  return `Basic ${btoa(String.fromCharCode(...new TextEncoder().encode(`${username}:${password}`)))}`;
}

function getErrorCode(status: number): CloudErrorCode {
  return status < 400 ? "redirected" : (ERROR_CODES_BY_STATUS[status] ?? "serverError");
}
