import Flatbush from "flatbush";
import createNetwork, { type Graph as Network } from "ngraph.graph";

import type { BoundingBox, LatLon } from "@/types/geo";
import { calculateCumulativeDistances } from "@/utils/geo/distance";

import {
  calculatePointOffsets,
  decodeGraphTile,
  type EdgeList,
  getPointPosition,
  UNITS_PER_DEGREE,
} from "./graph-tile";
import { joinGraphTiles } from "./join-tiles";
import type { Traversal } from "./traversal";

/** Joined graph tiles and their indexes. Building one costs more than a search, so keep it between requests. */
export class RoutingGraph {
  readonly edges: EdgeList;
  readonly pointOffsets: Int32Array;
  /** The input of ngraph.path. A link holds its traversal in the link's direction. */
  readonly network: Network<undefined, Traversal> = createNetwork({ multigraph: true });
  private readonly edgeIndex: Flatbush | null;
  private readonly componentsByGrade: Partial<Record<number, Int32Array>> = {};

  /** `tileData` holds responses of GET /graph/{x}/{y}, each tile once. Throws GraphTileError. */
  constructor(tileData: Uint8Array[]) {
    this.edges = joinGraphTiles(tileData.map(decodeGraphTile));
    this.pointOffsets = calculatePointOffsets(this.edges);
    const { edgeStartNodes, edgeEndNodes } = this.edges;
    this.edgeIndex = edgeStartNodes.length > 0 ? createEdgeIndex(this.edges, this.pointOffsets) : null;
    edgeStartNodes.forEach((startNode, edge) => {
      this.network.addLink(startNode, edgeEndNodes[edge], { edge, startFraction: 0, endFraction: 1 });
    });
  }

  /** The edges whose bounding boxes intersect `bounds`, in ascending order. */
  findEdges(bounds: BoundingBox): number[] {
    const [west, south, east, north] = bounds.map((degrees) => degrees * UNITS_PER_DEGREE);
    return this.edgeIndex?.search(west, south, east, north).sort((first, second) => first - second) ?? [];
  }

  getEdgeLine(edge: number): LatLon[] {
    const line: LatLon[] = [];
    for (let point = this.pointOffsets[edge]; point < this.pointOffsets[edge + 1]; point++) {
      line.push(getPointPosition(this.edges, point));
    }
    return line;
  }

  /** For each point of `edge`, the fraction of the edge's length that precedes it. */
  calculatePointFractions(edge: number): number[] {
    const distancesM = calculateCumulativeDistances(this.getEdgeLine(edge));
    return distancesM.map((distanceM) => distanceM / distancesM[distancesM.length - 1]);
  }

  /** Each node's connected component in the subgraph of the edges up to `maxGrade`. */
  getComponents(maxGrade: number): Int32Array {
    return (this.componentsByGrade[maxGrade] ??= labelComponents(this.edges, maxGrade));
  }
}

function createEdgeIndex({ pointLats, pointLons, edgeGrades }: EdgeList, pointOffsets: Int32Array): Flatbush {
  const index = new Flatbush(edgeGrades.length);
  for (let edge = 0; edge < edgeGrades.length; edge++) {
    const endOffset = pointOffsets[edge + 1];
    let west = pointLons[endOffset - 1];
    let south = pointLats[endOffset - 1];
    let east = west;
    let north = south;
    for (let point = pointOffsets[edge]; point < endOffset - 1; point++) {
      const lon = pointLons[point];
      const lat = pointLats[point];
      if (lon < west) west = lon;
      else if (lon > east) east = lon;
      if (lat < south) south = lat;
      else if (lat > north) north = lat;
    }
    index.add(west, south, east, north);
  }
  index.finish();
  return index;
}

/** Union-find with path halving. A component's label is its root node. */
function labelComponents(edges: EdgeList, maxGrade: number): Int32Array {
  const parents = new Int32Array(edges.nodeCount).map((_, node) => node);
  function findRoot(startNode: number): number {
    let node = startNode;
    while (parents[node] !== node) {
      parents[node] = parents[parents[node]];
      node = parents[node];
    }
    return node;
  }
  edges.edgeGrades.forEach((grade, edge) => {
    if (grade <= maxGrade) parents[findRoot(edges.edgeEndNodes[edge])] = findRoot(edges.edgeStartNodes[edge]);
  });
  return parents.map(findRoot);
}
