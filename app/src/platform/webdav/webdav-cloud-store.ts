import type { CloudFile, CloudStore } from "@/platform/cloud-store";

import { fetchResources, type WebDavResource } from "./propfind";
import { sendWebDavRequest, type WebDavConnection } from "./webdav-request";

const APP_DIRECTORY_NAME = "Cairnbook";

/** Built on fetch, because the `webdav` package has no option against following redirects. */
export class WebDavCloudStore implements CloudStore {
  private readonly connection: WebDavConnection;
  private readonly rootUrl: string;
  /** By URL; each resolves once the directory exists. Concurrent writes share one MKCOL request. */
  private readonly directories = new Map<string, Promise<void>>();
  /** By URL. A store serves one sync, so it lists a parent directory only once. */
  private readonly parentListings = new Map<string, Promise<WebDavResource[] | null>>();

  constructor(connection: WebDavConnection, rootUrl: string) {
    this.connection = connection;
    this.rootUrl = rootUrl;
    this.directories.set(rootUrl, Promise.resolve());
  }

  async list(directoryPath: string): Promise<CloudFile[]> {
    const url = `${this.getUrl(directoryPath)}/`;
    if (!this.directories.has(url) && !(await this.isInParentListing(url))) return [];
    const resources = (await fetchResources(this.connection, url, 1)) ?? [];
    return resources.flatMap(({ isDirectory, ...file }) => (isDirectory ? [] : file));
  }

  async read(path: string): Promise<Uint8Array | null> {
    const url = this.getUrl(path);
    const { status, bytes } = await sendWebDavRequest(this.connection, { method: "GET", url, acceptedStatus: 404 });
    return status === 404 ? null : bytes;
  }

  async write(path: string, bytes: Uint8Array): Promise<void> {
    const url = this.getUrl(path);
    await this.ensureDirectory(getParentUrl(url));
    const headers = { "Content-Type": "application/octet-stream" };
    await sendWebDavRequest(this.connection, { method: "PUT", url, headers, body: bytes });
  }

  async delete(path: string): Promise<void> {
    await sendWebDavRequest(this.connection, { method: "DELETE", url: this.getUrl(path), acceptedStatus: 404 });
  }

  private getUrl(path: string): string {
    return `${this.rootUrl}${APP_DIRECTORY_NAME}/${path.split("/").map(encodeURIComponent).join("/")}`;
  }

  private ensureDirectory(url: string): Promise<void> {
    const creation = this.directories.get(url) ?? this.createMissingDirectory(url);
    this.directories.set(url, creation);
    return creation;
  }

  private async createMissingDirectory(url: string): Promise<void> {
    await this.ensureDirectory(getParentUrl(url));
    if (await this.isInParentListing(url)) return;
    // Status 405 means that another device has created the directory since the listing.
    await sendWebDavRequest(this.connection, { method: "MKCOL", url, acceptedStatus: 405 });
  }

  /** Asking the parent keeps routine requests from failing, which would fill the server's error log. */
  private async isInParentListing(url: string): Promise<boolean> {
    const parentUrl = getParentUrl(url);
    const listing = this.parentListings.get(parentUrl) ?? fetchResources(this.connection, parentUrl, 1);
    this.parentListings.set(parentUrl, listing);
    const resources = await listing;
    if (!resources) return false;
    this.directories.set(parentUrl, Promise.resolve());

    const name = decodeURIComponent(url.slice(parentUrl.length, -1));
    const matchCount = resources.filter((resource) => resource.isDirectory && resource.name === name).length;
    // A listing includes the parent itself, which may have the same name.
    return matchCount > (parentUrl.endsWith(`/${name}/`) ? 1 : 0);
  }
}

function getParentUrl(url: string): string {
  return url.replace(/[^/]+\/?$/, "");
}
