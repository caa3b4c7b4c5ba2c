import type { LatLon } from "@/types/geo";
import { findMinimum, sumValues } from "@/utils/array/arrays";
import { calculateBounds, expandBounds } from "@/utils/geo/bounds";
import { calculateDistance, interpolatePosition } from "@/utils/geo/distance";
import { calculateClosestFraction } from "@/utils/geo/line-index";

import { HARDEST_GRADE, toGrade } from "./grade-numbers";
import type { RoutingGraph } from "./graph";
import { RouteError } from "./route-error";

export const MAX_SNAP_DISTANCE_M = 500;
/**
 * The grade limit may add this much to a snap distance. More would replace the destination, for example a T4 summit
 * by a T2 path below it.
 */
const GRADE_SNAP_TOLERANCE_M = 50;

/** The point at `fraction` of the length of `edge`, which is `distanceM` from its waypoint. */
export interface Snap {
  edge: number;
  fraction: number;
  distanceM: number;
}

/** A waypoint's nearest point on one edge. */
interface Candidate {
  edge: number;
  segmentIndex: number;
  segmentFraction: number;
  distanceM: number;
}

/** The nearest points that edges up to `maxGrade` connect. Throws a RouteError with the reason that none exist. */
export function snapWaypoints(graph: RoutingGraph, waypoints: LatLon[], maxGrade: number): Snap[] {
  const allCandidates = waypoints.map((waypoint, index) => {
    const candidates = findCandidates(graph, waypoint);
    if (candidates.length > 0) return candidates;
    const message = `waypoints[${index}] is more than ${MAX_SNAP_DISTANCE_M} m from a path.`;
    throw new RouteError("too_far_from_path", message, index);
  });

  const unlimitedSnaps = findConnectedSnaps(graph, allCandidates, HARDEST_GRADE);
  if (!unlimitedSnaps) {
    const index = findDisconnectedWaypoint(graph, allCandidates, HARDEST_GRADE);
    throw new RouteError("no_path", `No path connects waypoints[${index}] to the others.`, index);
  }

  const nearCandidates = allCandidates.map((candidates, index) =>
    candidates.filter(({ distanceM }) => distanceM <= unlimitedSnaps[index].distanceM + GRADE_SNAP_TOLERANCE_M),
  );
  const snaps = findConnectedSnaps(graph, nearCandidates, maxGrade);
  if (!snaps) throw createGradeError(graph, nearCandidates, maxGrade);
  return snaps;
}

function createGradeError(graph: RoutingGraph, allCandidates: Candidate[][], maxGrade: number): RouteError {
  const index = findDisconnectedWaypoint(graph, allCandidates, maxGrade);
  let grade = maxGrade + 1;
  while (grade < HARDEST_GRADE && !findConnectedSnaps(graph, allCandidates, grade)) grade++;
  const message = `The route to waypoints[${index}] needs maxGrade ${toGrade(grade)}.`;
  return new RouteError("grade_limit", message, index, toGrade(grade));
}

function findCandidates(graph: RoutingGraph, waypoint: LatLon): Candidate[] {
  return graph
    .findEdges(expandBounds(calculateBounds([waypoint]), MAX_SNAP_DISTANCE_M))
    .map((edge) => projectOntoEdge(graph, edge, waypoint))
    .filter(({ distanceM }) => distanceM <= MAX_SNAP_DISTANCE_M);
}

function projectOntoEdge(graph: RoutingGraph, edge: number, waypoint: LatLon): Candidate {
  const line = graph.getEdgeLine(edge);
  let nearest = { edge, segmentIndex: 0, segmentFraction: 0, distanceM: Infinity };
  for (let segmentIndex = 0; segmentIndex < line.length - 1; segmentIndex++) {
    const start = line[segmentIndex];
    const end = line[segmentIndex + 1];
    const segmentFraction = calculateClosestFraction(waypoint, start, end);
    const distanceM = calculateDistance(waypoint, interpolatePosition(start, end, segmentFraction));
    if (distanceM < nearest.distanceM) nearest = { edge, segmentIndex, segmentFraction, distanceM };
  }
  return nearest;
}

/** Snaps to the component with the lowest sum of snap distances among those that reach every waypoint. */
function findConnectedSnaps(graph: RoutingGraph, allCandidates: Candidate[][], maxGrade: number): Snap[] | null {
  const choices = [...groupByComponent(graph, allCandidates, maxGrade).values()]
    .filter((nearestByWaypoint) => nearestByWaypoint.size === allCandidates.length)
    .map((nearestByWaypoint) => [...nearestByWaypoint.values()]);
  if (choices.length === 0) return null;
  const bestChoice = findMinimum(choices, (candidates) => sumValues(candidates, ({ distanceM }) => distanceM));
  return bestChoice.map((candidate) => createSnap(graph, candidate));
}

/** The first waypoint outside the component that reaches the most waypoints and nodes. */
function findDisconnectedWaypoint(graph: RoutingGraph, allCandidates: Candidate[][], maxGrade: number): number {
  const components = [...groupByComponent(graph, allCandidates, maxGrade)].map(([component, nearestByWaypoint]) => ({
    waypointIndexes: new Set(nearestByWaypoint.keys()),
    nodeCount: graph.getComponents(maxGrade).filter((label) => label === component).length,
  }));
  components.sort(
    (first, second) => second.waypointIndexes.size - first.waypointIndexes.size || second.nodeCount - first.nodeCount,
  );
  return allCandidates.findIndex((_, index) => !components[0]?.waypointIndexes.has(index));
}

/** For each component up to `maxGrade`, its nearest candidate by waypoint index, in the order of the waypoints. */
function groupByComponent(
  graph: RoutingGraph,
  allCandidates: Candidate[][],
  maxGrade: number,
): Map<number, Map<number, Candidate>> {
  const { edgeGrades, edgeStartNodes } = graph.edges;
  const components = graph.getComponents(maxGrade);
  const groups = new Map<number, Map<number, Candidate>>();
  allCandidates.forEach((candidates, index) => {
    for (const candidate of candidates.filter(({ edge }) => edgeGrades[edge] <= maxGrade)) {
      const component = components[edgeStartNodes[candidate.edge]];
      const group = groups.get(component) ?? new Map<number, Candidate>();
      if (candidate.distanceM < (group.get(index)?.distanceM ?? Infinity)) group.set(index, candidate);
      groups.set(component, group);
    }
  });
  return groups;
}

function createSnap(graph: RoutingGraph, { edge, segmentIndex, segmentFraction, distanceM }: Candidate): Snap {
  const [startFraction, endFraction] = graph.calculatePointFractions(edge).slice(segmentIndex);
  return { edge, fraction: startFraction * (1 - segmentFraction) + endFraction * segmentFraction, distanceM };
}
