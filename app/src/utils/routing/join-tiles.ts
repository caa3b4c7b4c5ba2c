import { sumValues } from "@/utils/array/arrays";

import { calculatePointOffsets, type EdgeList, type GraphTile } from "./graph-tile";

/** Concatenates `tiles`, merging the border nodes that have equal coordinates. */
export function joinGraphTiles(tiles: GraphTile[]): EdgeList {
  const nodesByBorderKey = new Map<string, number>();
  let nodeCount = 0;
  const renumberedTiles = tiles.map((tile) => {
    const nodes = new Int32Array(tile.nodeCount);
    listBorderKeys(tile).forEach((key, node) => {
      nodes[node] = nodesByBorderKey.get(key) ?? nodeCount++;
      nodesByBorderKey.set(key, nodes[node]);
    });
    for (let node = tile.borderNodeCount; node < tile.nodeCount; node++) nodes[node] = nodeCount++;
    return {
      ...tile,
      edgeStartNodes: tile.edgeStartNodes.map((node) => nodes[node]),
      edgeEndNodes: tile.edgeEndNodes.map((node) => nodes[node]),
    };
  });

  function concatenateArrays<Name extends Exclude<keyof EdgeList, "nodeCount">>(
    ArrayType: new (length: number) => EdgeList[Name],
    name: Name,
  ): EdgeList[Name] {
    const result = new ArrayType(sumValues(renumberedTiles, (tile) => tile[name].length));
    let offset = 0;
    for (const tile of renumberedTiles) {
      result.set(tile[name], offset);
      offset += tile[name].length;
    }
    return result;
  }

  return {
    nodeCount,
    pointLats: concatenateArrays(Int32Array, "pointLats"),
    pointLons: concatenateArrays(Int32Array, "pointLons"),
    pointElevationsM: concatenateArrays(Float32Array, "pointElevationsM"),
    edgePointCounts: concatenateArrays(Int32Array, "edgePointCounts"),
    edgeStartNodes: concatenateArrays(Int32Array, "edgeStartNodes"),
    edgeEndNodes: concatenateArrays(Int32Array, "edgeEndNodes"),
    edgeLengthsM: concatenateArrays(Float32Array, "edgeLengthsM"),
    edgeForwardCosts: concatenateArrays(Float32Array, "edgeForwardCosts"),
    edgeBackwardCosts: concatenateArrays(Float32Array, "edgeBackwardCosts"),
    edgeGrades: concatenateArrays(Uint8Array, "edgeGrades"),
    edgeIsAssumed: concatenateArrays(Uint8Array, "edgeIsAssumed"),
  };
}

/** The coordinates of each border node, as a string. */
function listBorderKeys(tile: GraphTile): string[] {
  const pointOffsets = calculatePointOffsets(tile);
  const nodePoints = new Int32Array(tile.nodeCount);
  for (let edge = 0; edge < tile.edgeGrades.length; edge++) {
    nodePoints[tile.edgeStartNodes[edge]] = pointOffsets[edge];
    nodePoints[tile.edgeEndNodes[edge]] = pointOffsets[edge + 1] - 1;
  }
  const borderPoints = nodePoints.subarray(0, tile.borderNodeCount);
  return Array.from(borderPoints, (point) => `${tile.pointLats[point]},${tile.pointLons[point]}`);
}
