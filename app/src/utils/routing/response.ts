import type { PathGrade, RouteResponse } from "@/types/api";
import type { LatLonEle } from "@/types/geo";
import { findRuns } from "@/utils/array/arrays";
import { calculateCumulativeDistances } from "@/utils/geo/distance";
import { calculateStatistics } from "@/utils/track/statistics";

import { findChallengingSegments } from "./challenging-segments";
import { toGrade } from "./grade-numbers";
import type { RoutingGraph } from "./graph";
import { type EdgeList, UNITS_PER_DEGREE } from "./graph-tile";
import type { Snap } from "./snapping";
import type { Leg, Traversal } from "./traversal";

/** A position is a fractional index into the graph's points. Rounding keeps a snap to a vertex exact. */
const POSITION_STEPS_PER_SEGMENT = 1000;
const ELEVATION_STEPS_PER_METER = 10;

/** Builds the geometry of `legs` and its statistics. */
export function createRouteResponse(
  graph: RoutingGraph,
  snaps: Snap[],
  legs: Leg[],
  harderAlternative: RouteResponse["harderAlternative"],
): RouteResponse {
  const positions = [convertToPosition(graph, legs[0][0].edge, legs[0][0].startFraction)];
  const segmentEdges: number[] = [];
  const waypointIndexes = [0];
  for (const leg of legs) {
    for (const traversal of leg) {
      for (const position of listFollowingPositions(graph, traversal)) {
        positions.push(position);
        segmentEdges.push(traversal.edge);
      }
    }
    waypointIndexes.push(positions.length - 1);
  }

  const geometry = positions.map((position) => interpolatePoint(graph.edges, position));
  const { distanceM, ascentM, descentM } = calculateStatistics([geometry]);
  const pathGrades = listPathGrades(graph.edges, segmentEdges, calculateCumulativeDistances(geometry));
  const snappedWaypoints = snaps.map((snap, index) => {
    const geometryIdx = waypointIndexes[index];
    const { lat, lon } = geometry[geometryIdx];
    return { lat, lon, snapDistanceM: snap.distanceM, geometryIdx };
  });
  const challengingSegments = findChallengingSegments(geometry, pathGrades);
  return {
    geometry,
    distanceM,
    ascentM,
    descentM,
    pathGrades,
    challengingSegments,
    snappedWaypoints,
    harderAlternative,
  };
}

function convertToPosition(graph: RoutingGraph, edge: number, fraction: number): number {
  if (fraction <= 0) return graph.pointOffsets[edge];
  if (fraction >= 1) return graph.pointOffsets[edge + 1] - 1;
  const pointFractions = graph.calculatePointFractions(edge);
  const index = pointFractions.findIndex((pointFraction) => pointFraction > fraction) - 1;
  const offset = index + (fraction - pointFractions[index]) / (pointFractions[index + 1] - pointFractions[index]);
  return graph.pointOffsets[edge] + Math.round(offset * POSITION_STEPS_PER_SEGMENT) / POSITION_STEPS_PER_SEGMENT;
}

/** The positions of a traversal after its start. */
function listFollowingPositions(graph: RoutingGraph, { edge, startFraction, endFraction }: Traversal): number[] {
  const start = convertToPosition(graph, edge, startFraction);
  const end = convertToPosition(graph, edge, endFraction);
  const vertices = [];
  for (let vertex = Math.floor(Math.min(start, end)) + 1; vertex < Math.max(start, end); vertex++)
    vertices.push(vertex);
  return [...(start <= end ? vertices : vertices.reverse()), end];
}

function interpolatePoint({ pointLats, pointLons, pointElevationsM }: EdgeList, position: number): LatLonEle {
  const eleM = interpolateValue(pointElevationsM, position);
  return {
    lat: Math.round(interpolateValue(pointLats, position)) / UNITS_PER_DEGREE,
    lon: Math.round(interpolateValue(pointLons, position)) / UNITS_PER_DEGREE,
    ele: Number.isNaN(eleM) ? null : Math.round(eleM * ELEVATION_STEPS_PER_METER) / ELEVATION_STEPS_PER_METER,
  };
}

function interpolateValue(values: ArrayLike<number>, position: number): number {
  const lowerValue = values[Math.floor(position)];
  return lowerValue + (values[Math.ceil(position)] - lowerValue) * (position % 1);
}

function listPathGrades(
  { edgeGrades, edgeIsAssumed }: EdgeList,
  segmentEdges: number[],
  distancesM: number[],
): PathGrade[] {
  return findRuns(segmentEdges.map((edge) => edgeGrades[edge] * 2 + edgeIsAssumed[edge])).map(
    ({ startIdx, endIdx }) => ({
      startIdx,
      endIdx,
      grade: toGrade(edgeGrades[segmentEdges[startIdx]]),
      isAssumed: edgeIsAssumed[segmentEdges[startIdx]] === 1,
      distanceM: distancesM[endIdx] - distancesM[startIdx],
    }),
  );
}
