import type { LatLon } from "@/types/geo";

export const GRAPH_ZOOM = 13;
export const GRAPH_FORMAT_VERSION = 1;
export const UNITS_PER_DEGREE = 10_000_000;

/** "CBGT" as a little-endian integer. */
const MAGIC = 0x54474243;
const HEADER_FIELD_COUNT = 6;

/** Edges and their geometry. The points of each edge are consecutive and include both ends. */
export interface EdgeList {
  nodeCount: number;
  pointLats: Int32Array;
  pointLons: Int32Array;
  /** NaN where the elevation is unknown. */
  pointElevationsM: Float32Array;
  edgePointCounts: Int32Array;
  edgeStartNodes: Int32Array;
  edgeEndNodes: Int32Array;
  edgeLengthsM: Float32Array;
  edgeForwardCosts: Float32Array;
  edgeBackwardCosts: Float32Array;
  /** 1 to 6 for T1 to T6. */
  edgeGrades: Uint8Array;
  edgeIsAssumed: Uint8Array;
}

export interface GraphTile extends EdgeList {
  /** The nodes below this number also occur in a neighbouring tile. */
  borderNodeCount: number;
}

interface TypedArrayConstructor<TypedArray> {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): TypedArray;
  BYTES_PER_ELEMENT: number;
}

/** A stored tile is damaged or has another format version, so its area needs an update. */
export class GraphTileError extends Error {}

/** Decodes a response of GET /graph/{x}/{y}. docs/routing.md describes the format. */
export function decodeGraphTile(data: Uint8Array): GraphTile {
  // A copy starts at offset 0 of its buffer, which aligns the 4-byte arrays.
  const { buffer } = new Uint8Array(data);
  let endOffset = 0;
  function readArray<TypedArray>(ArrayType: TypedArrayConstructor<TypedArray>, length: number): TypedArray {
    const offset = endOffset;
    endOffset += length * ArrayType.BYTES_PER_ELEMENT;
    if (endOffset > data.length) throw new GraphTileError(`The graph tile is truncated at ${data.length} bytes.`);
    return new ArrayType(buffer, offset, length);
  }

  const [magic, version, nodeCount, borderNodeCount, edgeCount, pointCount] = readArray(
    Uint32Array,
    HEADER_FIELD_COUNT,
  );
  if (magic !== MAGIC || version !== GRAPH_FORMAT_VERSION) {
    throw new GraphTileError(`The data is not a graph tile of format version ${GRAPH_FORMAT_VERSION}.`);
  }
  return {
    nodeCount,
    borderNodeCount,
    pointLats: readArray(Int32Array, pointCount),
    pointLons: readArray(Int32Array, pointCount),
    pointElevationsM: readArray(Float32Array, pointCount),
    edgePointCounts: readArray(Int32Array, edgeCount),
    edgeStartNodes: readArray(Int32Array, edgeCount),
    edgeEndNodes: readArray(Int32Array, edgeCount),
    edgeLengthsM: readArray(Float32Array, edgeCount),
    edgeForwardCosts: readArray(Float32Array, edgeCount),
    edgeBackwardCosts: readArray(Float32Array, edgeCount),
    edgeGrades: readArray(Uint8Array, edgeCount),
    edgeIsAssumed: readArray(Uint8Array, edgeCount),
  };
}

/** The points of edge `i` are those from `offsets[i]` up to, but not including, `offsets[i + 1]`. */
export function calculatePointOffsets({ edgePointCounts }: EdgeList): Int32Array {
  const offsets = new Int32Array(edgePointCounts.length + 1);
  for (let edge = 0; edge < edgePointCounts.length; edge++) offsets[edge + 1] = offsets[edge] + edgePointCounts[edge];
  return offsets;
}

export function getPointPosition({ pointLats, pointLons }: EdgeList, point: number): LatLon {
  return { lat: pointLats[point] / UNITS_PER_DEGREE, lon: pointLons[point] / UNITS_PER_DEGREE };
}
