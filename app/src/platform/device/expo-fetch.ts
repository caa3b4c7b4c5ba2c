// Unlike React Native's own fetch, Expo's can be told not to follow redirects.
import { fetch as expoFetch } from "expo/fetch";
import { Platform } from "react-native";

import { concatenateBytes } from "@/utils/array/arrays";

const fetchResponse = expoFetch as typeof fetch;

export function createExpoFetch(): typeof fetch {
  return Platform.OS === "android" ? fetchCompleteResponse : fetchResponse;
}

/**
 * Reads the whole body before it resolves. On Android, Expo's `arrayBuffer` and `text` resolve with a truncated body
 * after a connection failure or an abort; only the body stream reports the failure.
 */
async function fetchCompleteResponse(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const response = await fetchResponse(input, init);
  const bytes = await readBody(response, init?.signal ?? (input instanceof Request ? input.signal : undefined));
  // The stream misses a failure that precedes its first read. A decompressed response has no Content-Length.
  const expectedLength = Number(response.headers.get("Content-Length"));
  if (bytes.length < expectedLength) {
    throw new TypeError(`The response body has ${bytes.length} bytes, but its Content-Length is ${expectedLength}.`);
  }
  const readText = async (): Promise<string> => new TextDecoder().decode(bytes);
  return Object.assign(response, {
    arrayBuffer: async () => bytes.buffer,
    text: readText,
    json: async () => JSON.parse(await readText()),
  });
}

async function readBody(response: Response, signal: AbortSignal | undefined): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  await response.body?.pipeTo(new WritableStream({ write: (chunk) => void chunks.push(chunk) }), { signal });
  return concatenateBytes(chunks);
}
