import { CHECKED_SOURCES } from "./fixtures/map-data";

/** Returns a Response, or a value to send as JSON. Throwing simulates a network failure. */
type Handler = (request: Request) => unknown;

/** Answers the app's requests in place of the network, and records them. */
export class FakeServer {
  readonly requests: Request[] = [];
  private readonly handlers: [string, Handler][] = [
    ["/health", () => ({ status: "ok" })],
    ["/regions", () => ({ regions: [] })],
    ["/zones", () => ({ zones: [], sourceStatuses: CHECKED_SOURCES })],
    ["/pois", () => ({ pois: [], sourceStatuses: CHECKED_SOURCES })],
  ];

  /** Handles the paths that start with `pathPrefix`; the latest handler wins. */
  setHandler(pathPrefix: string, handler: Handler): void {
    this.handlers.unshift([pathPrefix, handler]);
  }

  listRequestUrls(pathPrefix: string): URL[] {
    return this.requests.map((request) => new URL(request.url)).filter((url) => url.pathname.startsWith(pathPrefix));
  }

  readonly fetch: typeof fetch = (input, init) => {
    const request = new Request(input, init);
    this.requests.push(request);
    return new Promise((resolve, reject) => {
      if (request.signal.aborted) reject(request.signal.reason);
      request.signal.addEventListener("abort", () => reject(request.signal.reason));
      this.createResponse(request).then(resolve, reject);
    });
  };

  private async createResponse(request: Request): Promise<Response> {
    const { pathname } = new URL(request.url);
    const handler = this.handlers.find(([pathPrefix]) => pathname.startsWith(pathPrefix))?.[1];
    if (!handler) return Response.json({ code: "not_found", message: `No handler for ${pathname}.` }, { status: 404 });
    const result = await handler(request);
    return result instanceof Response ? result : Response.json(result);
  }
}
