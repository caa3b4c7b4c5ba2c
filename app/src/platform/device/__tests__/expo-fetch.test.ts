import { fetch as expoFetch } from "expo/fetch";
import { Platform } from "react-native";

import { createExpoFetch } from "../expo-fetch";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));

const TILE_URL = "https://cairnbook.example/tile";

/** Returns the controller of the response's body stream. */
function mockResponse(headers = {}) {
  let bodyController;
  const body = new ReadableStream({ start: (controller) => void (bodyController = controller) });
  expoFetch.mockResolvedValue({ status: 200, headers: new Headers(headers), body });
  return bodyController;
}

function mockCompleteResponse(chunks, headers) {
  const body = mockResponse(headers);
  chunks.forEach((chunk) => body.enqueue(Uint8Array.from(chunk)));
  body.close();
}

it("uses Expo's fetch unchanged on iOS", () => {
  jest.replaceProperty(Platform, "OS", "ios");

  expect(createExpoFetch()).toBe(expoFetch);
});

describe("on Android", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "android"));

  it("passes the request options on", async () => {
    mockCompleteResponse([]);
    const init = { method: "PROPFIND", redirect: "manual", body: "<propfind/>" };

    await createExpoFetch()(TILE_URL, init);

    expect(expoFetch).toHaveBeenCalledWith(TILE_URL, init);
  });

  it("joins the chunks of the body", async () => {
    mockCompleteResponse([[1, 2], [3]], { "Content-Length": "3" });

    const response = await createExpoFetch()(TILE_URL);

    expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([1, 2, 3]);
  });

  it("decodes a UTF-8 character that spans two chunks", async () => {
    const bytes = new TextEncoder().encode('"Säntis"');
    mockCompleteResponse([bytes.slice(0, 3), bytes.slice(3)]);

    const response = await createExpoFetch()(TILE_URL);

    expect(await response.json()).toBe("Säntis");
  });

  it("rejects when the connection fails during the body", async () => {
    mockResponse().error(new Error("Connection reset"));

    await expect(createExpoFetch()(TILE_URL)).rejects.toThrow("Connection reset");
  });

  it("rejects a body that is shorter than its Content-Length", async () => {
    mockCompleteResponse([[1, 2]], { "Content-Length": "3" });

    await expect(createExpoFetch()(TILE_URL)).rejects.toThrow("has 2 bytes");
  });

  it.each([
    ["the options", (signal) => [TILE_URL, { signal }]],
    ["a Request", (signal) => [new Request(TILE_URL, { signal })]],
  ])("rejects when the signal of %s aborts a stalled body", async (_source, createArguments) => {
    mockResponse();
    const controller = new AbortController();

    const response = createExpoFetch()(...createArguments(controller.signal));
    setTimeout(() => controller.abort());

    await expect(response).rejects.toMatchObject({ name: "AbortError" });
  });
});
