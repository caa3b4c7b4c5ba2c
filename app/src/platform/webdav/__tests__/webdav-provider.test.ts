import { MINUTE_MS } from "@/constants/time";

import { createWebDavProvider } from "../webdav-provider";

const CREDENTIALS = { serverUrl: "https://cloud.test/", username: "anna@example.org", password: "Gämse" };
const ROOT_URL = "https://cloud.test/remote.php/dav/files/anna%40example.org/";
const ACCOUNT = { ...CREDENTIALS, rootUrl: ROOT_URL };

/** As Nextcloud sends it: the properties that a resource lacks are in a second propstat. */
const DIRECTORY_RESPONSE = `<d:response><d:href>/dav/records/</d:href>
  <d:propstat><d:prop><d:resourcetype><d:collection/></d:resourcetype></d:prop></d:propstat>
  <d:propstat><d:prop><d:getcontentlength/></d:prop><d:status>HTTP/1.1 404 Not Found</d:status></d:propstat>
</d:response>`;

function createFileResponse(href) {
  return `<d:response xmlns:lp1="DAV:"><d:href>${href}</d:href><d:propstat><d:prop><lp1:resourcetype/>
    <lp1:getcontentlength>12</lp1:getcontentlength>
    <lp1:getlastmodified>Fri, 10 Jul 2026 07:00:00 GMT</lp1:getlastmodified>
  </d:prop></d:propstat></d:response>`;
}

function createMultistatus(...responses) {
  return `<?xml version="1.0"?>\n<d:multistatus xmlns:d="DAV:">${responses.join("")}</d:multistatus>`;
}

/** `answerRequest` returns a status, or the body of a successful response. */
function createProvider(answerRequest) {
  const fetchResource = jest.fn(async (url, init) => {
    const answer = await answerRequest(url, init);
    const [status, body] = typeof answer === "number" ? [answer, ""] : [207, answer];
    return {
      status,
      arrayBuffer: async () => new TextEncoder().encode(body).buffer,
    };
  });
  const provider = createWebDavProvider(fetchResource);
  return { fetchResource, provider, store: provider.openStore(ACCOUNT) };
}

/** A server on which every listing holds the directories `names`, and every other request succeeds. */
function createListingProvider(...names) {
  const listing = createMultistatus(...names.map((name) => DIRECTORY_RESPONSE.replace("records", name)));
  return createProvider((_, { method }) => (method === "PROPFIND" ? listing : 201));
}

function listRequests(fetchResource) {
  return fetchResource.mock.calls.map(([url, { method }]) => `${method} /${url.slice(ROOT_URL.length)}`);
}

function waitForAbort(_, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new Error("Aborted."))));
}

afterEach(() => jest.useRealTimers());

describe("discovery", () => {
  it.each([
    ["https://cloud.test/", ROOT_URL],
    ["https://cloud.test/index.php/apps/files/", ROOT_URL],
    ["https://cloud.test/apps/dashboard", ROOT_URL],
    ["https://cloud.test/remote.php/dav", ROOT_URL],
    [ROOT_URL.slice(0, -1), ROOT_URL],
    ["https://cloud.test/nextcloud", "https://cloud.test/nextcloud/remote.php/webdav/"],
    ["https://cloud.test:8443/My files", "https://cloud.test:8443/My%20files/"],
  ])("finds the files of %s at %s", async (serverUrl, rootUrl) => {
    const { provider } = createProvider((url) => (url === rootUrl ? createMultistatus(DIRECTORY_RESPONSE) : 405));

    expect(await provider.discoverAccount({ ...CREDENTIALS, serverUrl })).toMatchObject({ rootUrl });
  });

  it.each([
    ["a web page", "wrongUrl", "<!doctype html><html><p>Welcome</html>"],
    ["status 404", "wrongUrl", 404],
    ["a redirect", "redirected", 301],
    ["status 401", "wrongPassword", 401],
    ["status 403", "forbidden", 403],
    ["maintenance", "serverError", 503],
  ])("reports %s as %s", async (_, code, answer) => {
    await expect(createProvider(() => answer).provider.discoverAccount(CREDENTIALS)).rejects.toMatchObject({ code });
  });

  it("stops at the first refusal of the password, since servers throttle failed sign-ins", async () => {
    const { provider, fetchResource } = createProvider((url) => (url.includes("remote.php") ? 401 : 302));

    await expect(provider.discoverAccount(CREDENTIALS)).rejects.toMatchObject({ code: "wrongPassword" });
    expect(fetchResource).toHaveBeenCalledTimes(2);
  });

  it("sends nothing over plain HTTP", async () => {
    const { provider, fetchResource } = createProvider(() => 200);

    await expect(provider.discoverAccount({ ...CREDENTIALS, serverUrl: "http://cloud.test/" })).rejects.toThrow();
    expect(fetchResource).not.toHaveBeenCalled();
  });
});

describe("the store", () => {
  it("sends the credentials as UTF-8, without cookies and without following redirects", async () => {
    const { store, fetchResource } = createProvider(() => "content");

    await store.read("tracks/a b.json");

    const Authorization = `Basic ${Buffer.from("anna@example.org:Gämse").toString("base64")}`;
    expect(fetchResource.mock.calls).toMatchObject([
      [
        `${ROOT_URL}Cairnbook/tracks/a%20b.json`,
        { method: "GET", redirect: "manual", credentials: "omit", headers: { Authorization } },
      ],
    ]);
  });

  it("lists files with decoded names, and no directories", async () => {
    const fileResponses = ["/dav/records/a%20b&amp;c.json", "https://cloud.test/dav/records/100%"].map(
      createFileResponse,
    );
    const { store } = createProvider(() => createMultistatus(DIRECTORY_RESPONSE, ...fileResponses));

    const details = { sizeBytes: 12, modifiedAt: Date.UTC(2026, 6, 10, 7) };
    expect(await store.list("records")).toEqual([
      { name: "a b&c.json", ...details },
      { name: "100%", ...details },
    ]);
  });

  it("does not take a truncated listing for a shorter one", async () => {
    const { store } = createProvider(() => createMultistatus(DIRECTORY_RESPONSE).replace("</d:multistatus>", ""));

    await expect(store.list("records")).rejects.toThrow("cloud request failed");
  });

  it("accepts a missing directory or file", async () => {
    const { store } = createProvider(() => 404);

    expect([await store.list("records"), await store.read("a"), await store.delete("a")]).toEqual([
      [],
      null,
      undefined,
    ]);
  });

  it("creates each directory once before concurrent writes", async () => {
    const { store, fetchResource } = createListingProvider();

    await Promise.all(["photos/a", "photos/b"].map((path) => store.write(path, new Uint8Array(1))));

    expect(listRequests(fetchResource)).toEqual([
      "PROPFIND /",
      "MKCOL /Cairnbook/",
      "PROPFIND /Cairnbook/",
      "MKCOL /Cairnbook/photos/",
      "PUT /Cairnbook/photos/a",
      "PUT /Cairnbook/photos/b",
    ]);
  });

  it("neither lists a missing directory nor creates an existing one", async () => {
    const { store, fetchResource } = createListingProvider("photos");

    await store.list("requests");
    await store.write("photos/a", new Uint8Array(1));

    expect(listRequests(fetchResource)).toEqual(["PROPFIND /Cairnbook/", "PUT /Cairnbook/photos/a"]);
  });

  it("creates its directory inside one of the same name", async () => {
    const { provider, fetchResource } = createListingProvider("Cairnbook");

    await provider.openStore({ ...ACCOUNT, rootUrl: `${ROOT_URL}Cairnbook/` }).write("a", new Uint8Array(1));

    expect(listRequests(fetchResource)).toContain("MKCOL /Cairnbook/Cairnbook/");
  });

  it("accepts a directory that another device has created since the listing", async () => {
    const answers = { PROPFIND: createMultistatus(), MKCOL: 405, PUT: 201 };
    const { store } = createProvider((_, { method }) => answers[method]);

    await expect(store.write("a", new Uint8Array(1))).resolves.toBeUndefined();
  });

  it("reports status 507 as storageFull", async () => {
    const { store } = createProvider((_, { method }) => (method === "PUT" ? 507 : createMultistatus()));

    await expect(store.write("a", new Uint8Array(1))).rejects.toMatchObject({ code: "storageFull" });
  });

  it("reports a server that does not answer as unreachable", async () => {
    jest.useFakeTimers();
    const listing = createProvider(waitForAbort).store.list("records");

    jest.advanceTimersByTime(MINUTE_MS);

    await expect(listing).rejects.toMatchObject({ code: "unreachable" });
  });

  it("ends a running request when its signal is aborted", async () => {
    const controller = new AbortController();
    const listing = createProvider(waitForAbort).provider.openStore(ACCOUNT, controller.signal).list("records");

    controller.abort();

    await expect(listing).rejects.toThrow("cloud request failed");
  });
});
