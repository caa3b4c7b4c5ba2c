import type { CloudFile, CloudStore } from "@/platform/cloud-store";

import { fetchResources } from "./propfind";
import { sendWebDavRequest, type WebDavConnection } from "./webdav-request";

const APP_DIRECTORY_NAME = "Cairnbook";

/** Built on fetch, because the `webdav` package has no option against following redirects. */
export class WebDavCloudStore implements CloudStore {
  private readonly connection: WebDavConnection;
  private readonly rootUrl: string;
  /** By URL; each resolves once the directory exists. Concurrent writes share one MKCOL request. */
  private readonly directories = new Map<string, Promise<unknown>>();

  constructor(connection: WebDavConnection, rootUrl: string) {
    this.connection = connection;
    this.rootUrl = rootUrl;
    this.directories.set(rootUrl, Promise.resolve());
  }

  async list(directoryPath: string): Promise<CloudFile[]> {
    const url = `${this.getUrl(directoryPath)}/`;
    const resources = await fetchResources(this.connection, url, 1);
    if (!resources) return [];
    this.directories.set(url, Promise.resolve()).set(getParentUrl(url), Promise.resolve());
    return resources.flatMap(({ isDirectory, ...file }) => (isDirectory ? [] : file));
  }

  async read(path: string): Promise<Uint8Array | null> {
    const url = this.getUrl(path);
    const { status, bytes } = await sendWebDavRequest(this.connection, { method: "GET", url, acceptedStatus: 404 });
    return status === 404 ? null : bytes;
  }

  async write(path: string, bytes: Uint8Array): Promise<void> {
    const url = this.getUrl(path);
    await this.createDirectory(getParentUrl(url));
    const headers = { "Content-Type": "application/octet-stream" };
    await sendWebDavRequest(this.connection, { method: "PUT", url, headers, body: bytes });
  }

  async delete(path: string): Promise<void> {
    await sendWebDavRequest(this.connection, { method: "DELETE", url: this.getUrl(path), acceptedStatus: 404 });
  }

  private getUrl(path: string): string {
    return `${this.rootUrl}${APP_DIRECTORY_NAME}/${path.split("/").map(encodeURIComponent).join("/")}`;
  }

  private createDirectory(url: string): Promise<unknown> {
    const creation =
      this.directories.get(url) ??
      this.createDirectory(getParentUrl(url)).then(() =>
        // Status 405 means that the directory exists.
        sendWebDavRequest(this.connection, { method: "MKCOL", url, acceptedStatus: 405 }),
      );
    this.directories.set(url, creation);
    return creation;
  }
}

function getParentUrl(url: string): string {
  return url.replace(/[^/]+\/?$/, "");
}
