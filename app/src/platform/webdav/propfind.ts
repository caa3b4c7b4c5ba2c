import { TextDecoder } from "@exodus/bytes/encoding.js";

import { CloudError, type CloudFile } from "@/platform/cloud-store";
import { listElements, parseXml, readText, type XmlElement } from "@/utils/gpx/xml-nodes";

import { sendWebDavRequest, type WebDavConnection } from "./webdav-request";

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?>' +
  '<propfind xmlns="DAV:"><prop><resourcetype/><getcontentlength/><getlastmodified/></prop></propfind>';

export interface WebDavResource extends CloudFile {
  isDirectory: boolean;
}

/** The resource at `url` and, with `depth` 1, its children. Returns null if it does not exist. */
export async function fetchResources(
  connection: WebDavConnection,
  url: string,
  depth: 0 | 1,
): Promise<WebDavResource[] | null> {
  const { status, bytes } = await sendWebDavRequest(connection, {
    method: "PROPFIND",
    url,
    headers: { Depth: String(depth), "Content-Type": "application/xml; charset=utf-8" },
    body: PROPFIND_BODY,
    acceptedStatus: 404,
  });
  return status === 404 ? null : parseMultistatus(new TextDecoder().decode(bytes));
}

/** Throws CloudError if `xml` is anything else, such as a web page or a truncated response. */
export function parseMultistatus(xml: string): WebDavResource[] {
  const root = listElements(parseXml(xml) ?? []).find((element) => element.localName === "multistatus");
  if (!root) throw new CloudError("wrongUrl");
  return selectElements(root, "response").map((response) => ({
    name: readLastSegment(selectText(response, "href")),
    isDirectory: selectElements(response, "propstat/prop/resourcetype/collection").length > 0,
    sizeBytes: Number(selectText(response, "propstat/prop/getcontentlength")) || 0,
    modifiedAt: Date.parse(selectText(response, "propstat/prop/getlastmodified")) || 0,
  }));
}

function selectElements(parent: XmlElement, path: string): XmlElement[] {
  let elements = [parent];
  for (const name of path.split("/")) {
    elements = elements
      .flatMap(({ childNodes }) => listElements(childNodes))
      .filter((child) => child.localName === name);
  }
  return elements;
}

/** A property that the resource lacks is an empty element in a second propstat, and so adds no text. */
function selectText(parent: XmlElement, path: string): string {
  return selectElements(parent, path).map(readText).join("").trim();
}

function readLastSegment(href: string): string {
  const segment = href.replace(/\/$/, "").replace(/.*\//, "");
  try {
    return decodeURIComponent(segment);
  } catch {
    // An unencoded "%" in the name of a foreign file must not fail the listing.
    return segment;
  }
}
