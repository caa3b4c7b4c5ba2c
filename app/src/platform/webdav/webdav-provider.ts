import { CloudError, type CloudCredentials, type CloudErrorCode, type CloudProvider } from "@/platform/cloud-store";

import { fetchResources } from "./propfind";
import { WebDavCloudStore } from "./webdav-cloud-store";
import type { WebDavConnection } from "./webdav-request";

/** What follows the installation's own path in a URL that is copied from Nextcloud's web interface. */
const NEXTCLOUD_PAGE_PATTERN = /\/(index\.php|apps|login|settings)\/.*/;

/** The ways in which a web page answers a WebDAV request. */
const WEB_PAGE_ERROR_CODES: CloudErrorCode[] = ["wrongUrl", "redirected", "forbidden"];

export function createWebDavProvider(fetchResource: typeof fetch): CloudProvider {
  return {
    async discoverAccount(credentials) {
      return { ...credentials, rootUrl: await findRootUrl({ fetchResource, credentials }) };
    },
    openStore(account, signal) {
      return new WebDavCloudStore({ fetchResource, credentials: account, signal }, account.rootUrl);
    },
  };
}

async function findRootUrl(connection: WebDavConnection): Promise<string> {
  let lastErrorCode: CloudErrorCode = "wrongUrl";
  for (const url of listCandidateUrls(connection.credentials)) {
    try {
      const resources = await fetchResources(connection, url, 0);
      if (resources?.[0]?.isDirectory) return url;
      lastErrorCode = "wrongUrl";
    } catch (error) {
      if (!(error instanceof CloudError && WEB_PAGE_ERROR_CODES.includes(error.code))) throw error;
      lastErrorCode = error.code;
    }
  }
  throw new CloudError(lastErrorCode);
}

/** `serverUrl` itself, then Nextcloud's WebDAV roots. The last one also serves a login name that is not the user id. */
function listCandidateUrls({ serverUrl, username }: CloudCredentials): string[] {
  const { origin, pathname } = new URL(serverUrl);
  const path = pathname.replace(/\/*$/, "/");
  // Nextcloud shows this URL for calendars. It answers PROPFIND, but holds no files.
  const installationPath = path.replace(/remote\.php\/dav\/$/, "");
  if (installationPath.includes("/remote.php/")) return [origin + path];

  const endpointUrl = `${origin}${installationPath.replace(NEXTCLOUD_PAGE_PATTERN, "/")}remote.php`;
  return [
    origin + installationPath,
    `${endpointUrl}/dav/files/${encodeURIComponent(username)}/`,
    `${endpointUrl}/webdav/`,
  ];
}
