import { FakeServer } from "@/test/fake-server";

import { ApiError, ConnectionError, createApi, sendRequest } from "../request";

const onConnectionFailure = jest.fn();
const respondNever = () => new Promise(() => {});

function requestHealth(handler, options) {
  const server = new FakeServer();
  server.setHandler("/health", handler);
  const api = createApi("http://api.test", server.fetch, onConnectionFailure);
  return sendRequest(api, (client, signal) => client.GET("/health", { signal }), options);
}

it("returns the response's data", async () => {
  await expect(requestHealth(() => ({ status: "ok" }))).resolves.toEqual({ status: "ok" });
});

it("throws an ApiError for a response with an error code", async () => {
  const respond = () => Response.json({ code: "no_path", message: "No path." }, { status: 422 });

  await expect(requestHealth(respond)).rejects.toBeInstanceOf(ApiError);
});

it("throws a ConnectionError after the timeout", async () => {
  await expect(requestHealth(respondNever, { timeoutMs: 1 })).rejects.toBeInstanceOf(ConnectionError);
});

it.each([200, 502])("throws a ConnectionError for an HTML page with status %d", async (status) => {
  await expect(requestHealth(() => new Response("<html></html>", { status }))).rejects.toBeInstanceOf(ConnectionError);
});

it("does not report a connection failure when the caller aborts", async () => {
  const controller = new AbortController();
  const request = requestHealth(respondNever, { signal: controller.signal });

  controller.abort();

  await expect(request).rejects.not.toBeInstanceOf(ConnectionError);
  expect(onConnectionFailure).not.toHaveBeenCalled();
});
