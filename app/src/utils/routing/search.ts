import type { Link, NodeId } from "ngraph.graph";
import { aStar } from "ngraph.path";

import { findMinimum, sumValues } from "@/utils/array/arrays";

import type { RoutingGraph } from "./graph";
import type { Snap } from "./snapping";
import { calculateOverlap, getSpan, type Leg, reverseTraversal, type Traversal } from "./traversal";

const REUSED_EDGE_COST_FACTOR = 2;
const START_NODE = -1;
const END_NODE = -2;

type CostFunction = (traversal: Traversal) => number;

/** One leg per pair of consecutive `snaps`, which edges up to `maxGrade` must connect. */
export function findLegs(graph: RoutingGraph, snaps: Snap[], maxGrade: number, isRoundTrip: boolean): Leg[] {
  const calculateCost = createCostFunction(graph, maxGrade, []);
  const legs = snaps.slice(1).map((end, index) => findLeg(graph, snaps[index], end, calculateCost));
  if (!isRoundTrip) return legs;
  const calculateReturnCost = createCostFunction(graph, maxGrade, legs.flat());
  return [...legs, findLeg(graph, snaps[snaps.length - 1], snaps[0], calculateReturnCost)];
}

/** The cost is infinite above `maxGrade`, and higher where `usedTraversals` lie. */
function createCostFunction(graph: RoutingGraph, maxGrade: number, usedTraversals: Traversal[]): CostFunction {
  const { edgeGrades, edgeForwardCosts, edgeBackwardCosts } = graph.edges;
  const usedByEdge = new Map<number, Traversal[]>();
  for (const used of usedTraversals) usedByEdge.set(used.edge, [...(usedByEdge.get(used.edge) ?? []), used]);

  return (traversal) => {
    const { edge, startFraction, endFraction } = traversal;
    if (edgeGrades[edge] > maxGrade) return Infinity;
    const edgeCost = endFraction > startFraction ? edgeForwardCosts[edge] : edgeBackwardCosts[edge];
    const span = getSpan(traversal);
    const usedOnEdge = usedByEdge.get(edge);
    if (!usedOnEdge) return edgeCost * span;
    const usedSpan = sumValues(usedOnEdge, (used) => calculateOverlap(traversal, used));
    return edgeCost * (span + (REUSED_EDGE_COST_FACTOR - 1) * Math.min(usedSpan, span));
  };
}

/** The cheapest leg, which has one traversal of zero span if `start` and `end` coincide. */
function findLeg(graph: RoutingGraph, start: Snap, end: Snap, calculateCost: CostFunction): Leg {
  addTemporaryNodes(graph, start, end);
  try {
    const leg = searchTraversals(graph, calculateCost).filter((traversal) => getSpan(traversal) > 0);
    return leg.length > 0 ? leg : [{ edge: start.edge, startFraction: start.fraction, endFraction: start.fraction }];
  } finally {
    graph.network.removeNode(START_NODE);
    graph.network.removeNode(END_NODE);
  }
}

/** Links START_NODE and END_NODE to both ends of their edges, and to each other if they share the edge. */
function addTemporaryNodes({ network, edges }: RoutingGraph, start: Snap, end: Snap): void {
  const departure = { edge: start.edge, startFraction: start.fraction };
  const arrival = { edge: end.edge, endFraction: end.fraction };
  if (start.edge === end.edge) network.addLink(START_NODE, END_NODE, { ...departure, ...arrival });
  network.addLink(START_NODE, edges.edgeStartNodes[start.edge], { ...departure, endFraction: 0 });
  network.addLink(START_NODE, edges.edgeEndNodes[start.edge], { ...departure, endFraction: 1 });
  network.addLink(edges.edgeStartNodes[end.edge], END_NODE, { ...arrival, startFraction: 0 });
  network.addLink(edges.edgeEndNodes[end.edge], END_NODE, { ...arrival, startFraction: 1 });
}

function searchTraversals({ network }: RoutingGraph, calculateCost: CostFunction): Traversal[] {
  // ngraph.path passes the node that it comes from second, and returns the path from its end.
  const pathFinder = aStar(network, { distance: (_to, from, link) => calculateCost(traverseLink(link, from.id)) });
  const nodes = pathFinder.find(START_NODE, END_NODE).reverse();
  return nodes.slice(1).map((to, index) => {
    const from = nodes[index];
    const links = [...(from.links ?? [])].filter((link) => link.fromId === to.id || link.toId === to.id);
    return findMinimum(
      links.map((link) => traverseLink(link, from.id)),
      calculateCost,
    );
  });
}

function traverseLink(link: Link<Traversal>, fromId: NodeId): Traversal {
  return link.fromId === fromId ? link.data : reverseTraversal(link.data);
}
