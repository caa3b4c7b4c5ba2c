/** Reads the ordered node tree of fast-xml-parser. */
import { decodeHTMLStrict } from "entities";
import { XMLParser, XMLValidator } from "fast-xml-parser";

const TEXT_KEY = "#text";
const CDATA_KEY = "#cdata";
const ATTRIBUTES_KEY = ":@";

/** A run of points that hold only plain fields. It is well-formed by construction, and makes up most of a file. */
const PLAIN_POINTS_PATTERN = /(?:<trkpt lat="[-\d.]+" lon="[-\d.]+">(?:<([a-z]+)>[^<&]*<\/\1>)*<\/trkpt>){1,100}/g;

/** An element holds its child nodes under its qualified name; a text node holds a string under TEXT_KEY. */
export type XmlNode = Record<string, unknown>;

export interface XmlElement {
  /** Without the namespace prefix. */
  localName: string;
  attributes: Record<string, string | undefined> | undefined;
  childNodes: XmlNode[];
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  cdataPropName: CDATA_KEY,
  // Keeps a name such as "001" a string.
  parseTagValue: false,
  // readText decodes the few values that can hold references. Entities of a DOCTYPE are never expanded.
  processEntities: false,
  // Skips building a path string for every node.
  jPath: false,
});

/** Returns the top-level nodes, or null if `text` is not well-formed. The parser alone accepts truncated input. */
export function parseXml(text: string): XmlNode[] | null {
  // The parser discards indentation anyway, but far more slowly. In a CDATA section the same characters are content.
  const compactText = text.includes("<![CDATA[") ? text : text.replace(/>\s+</g, "><");
  try {
    // The validator would take a third of the total time, so it gets one empty point for each plain run.
    const isWellFormed = XMLValidator.validate(compactText.replace(PLAIN_POINTS_PATTERN, "<trkpt/>")) === true;
    return isWellFormed ? parser.parse(compactText) : null;
  } catch {
    return null;
  }
}

export function listElements(nodes: XmlNode[]): XmlElement[] {
  const elements: XmlElement[] = [];
  for (const node of nodes) {
    const name = Object.keys(node)[0];
    if (name === TEXT_KEY || name === CDATA_KEY) continue;
    elements.push({
      localName: name.slice(name.indexOf(":") + 1),
      attributes: node[ATTRIBUTES_KEY] as XmlElement["attributes"],
      childNodes: node[name] as XmlNode[],
    });
  }
  return elements;
}

/** The text and CDATA sections directly inside `element`, with character references decoded. */
export function readText({ childNodes }: XmlElement): string {
  let text = "";
  for (const node of childNodes) {
    if (TEXT_KEY in node) text += decodeHTMLStrict(node[TEXT_KEY] as string);
    else if (CDATA_KEY in node) text += (node[CDATA_KEY] as XmlNode[])[0][TEXT_KEY] as string;
  }
  return text;
}
