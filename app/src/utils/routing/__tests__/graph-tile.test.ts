import { GRAPH_TILES } from "@/test/fixtures/routing-vectors";

import { decodeGraphTile, GRAPH_FORMAT_VERSION, GraphTileError } from "../graph-tile";

const [TILE] = GRAPH_TILES;
const VERSION_OFFSET = 4;

it("decodes bytes that start at an unaligned offset of their buffer", () => {
  expect(decodeGraphTile(Uint8Array.of(0, ...TILE).subarray(1))).toEqual(decodeGraphTile(TILE));
});

it.each([
  ["an empty file", new Uint8Array()],
  ["a truncated tile", TILE.subarray(0, -1)],
  ["a web page", Buffer.from("<html><body>Log in to use this network</body></html>")],
])("rejects %s", (_name, data) => {
  expect(() => decodeGraphTile(data)).toThrow(GraphTileError);
});

it("rejects another format version", () => {
  const data = Uint8Array.from(TILE);
  data[VERSION_OFFSET] = GRAPH_FORMAT_VERSION + 1;

  expect(() => decodeGraphTile(data)).toThrow(GraphTileError);
});
