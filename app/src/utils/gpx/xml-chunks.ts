/**
 * fast-xml-parser has no streaming mode, and a tree of a whole 20 MB file would block the screen for seconds and take
 * hundreds of megabytes. So the text is cut before a point, and each part is completed to a document of its own by
 * closing that point's ancestors and reopening them in the next part.
 */
import { TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

import { GpxError } from "./gpx-error";
import { parseXml, type XmlNode } from "./xml-nodes";

/** Marks an element that continues the last one of its name in the previous chunk. */
export const CONTINUATION_ATTRIBUTE = "cairnbook-continuation";

const CHUNK_SIZE_BYTES = 16 * 1024;
const LAST_POINT_TAG_PATTERN = /^([^]*)<([\w.-]+:|)(trkpt|rtept|wpt)\s/;
const ANCESTORS_BY_POINT_NAME: Record<string, string[]> = {
  trkpt: ["gpx", "trk", "trkseg"],
  rtept: ["gpx", "rte"],
  wpt: ["gpx"],
};

interface XmlChunk {
  nodes: XmlNode[];
  /** The share of the file that has been read, from 0 to 1. */
  fraction: number;
}

/** Decodes, validates and parses `bytes` chunk by chunk. Throws GpxError at malformed XML. */
export function* readXmlChunks(bytes: Uint8Array): Generator<XmlChunk> {
  // Expo's own TextDecoder knows only UTF-8.
  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding: "utf8" }));
  let pendingText = "";
  let offset = 0;
  for (;;) {
    // While no cut succeeds the step doubles, which keeps the total time linear.
    const endOffset = offset + Math.max(CHUNK_SIZE_BYTES, pendingText.length);
    const hasMoreBytes = endOffset < bytes.length;
    pendingText = (
      pendingText + decoder.decode(bytes.subarray(offset, endOffset), { stream: hasMoreBytes })
    ).trimStart();
    offset = endOffset;
    if (!hasMoreBytes) break;
    const { nodes, remainingText } = parseUpToLastPoint(pendingText);
    pendingText = remainingText;
    yield { nodes, fraction: offset / bytes.length };
  }

  if (pendingText === "") throw new GpxError("empty");
  const nodes = parseXml(pendingText);
  if (!nodes) throw new GpxError("unreadable");
  yield { nodes, fraction: 1 };
}

/** A cut inside a comment or a CDATA section is not well-formed; then nothing is parsed and all of `text` remains. */
function parseUpToLastPoint(text: string): { nodes: XmlNode[]; remainingText: string } {
  const match = LAST_POINT_TAG_PATTERN.exec(text);
  if (!match) return { nodes: [], remainingText: text };
  const [, leadingText, prefix, pointName] = match;
  const ancestors = ANCESTORS_BY_POINT_NAME[pointName].map((name) => prefix + name);
  const closingTags = ancestors.map((name) => `</${name}>`).reverse();
  const nodes = parseXml(leadingText + closingTags.join(""));
  if (!nodes) return { nodes: [], remainingText: text };
  const openingTags = ancestors.map((name) => `<${name} ${CONTINUATION_ATTRIBUTE}="true">`);
  return { nodes, remainingText: openingTags.join("") + text.slice(leadingText.length) };
}
