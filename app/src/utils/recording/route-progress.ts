/**
 * Matches positions to a route with the Viterbi algorithm. Where the route passes a place several times, each pass is
 * a candidate. The cheapest is the one whose advance along the route agrees best with the distance walked.
 */
import type { LatLon } from "@/types/geo";
import { calculateDistance } from "@/utils/geo/distance";
import type { LineProjection } from "@/utils/geo/line-index";
import { estimateDuration } from "@/utils/plan/duration";

import type { IndexedRoute } from "./indexed-route";

/** Farther from the route than this, the progress stays as it is. */
const MATCH_RADIUS_M = 60;
/** Cost per metre between the position and the candidate. All costs are in metres. */
const OFFSET_WEIGHT = 0.2;
/** A jump along the route has a limited cost, so that a shortcut or a late start recovers. */
const JUMP_COST = { base: 100, perMeter: 0.05, max: 600 };
/** A route imported from a recording can pass the site of a rest hundreds of times. */
const MAX_MATCH_COUNT = 16;

interface RouteMatch {
  position: LatLon;
  /** Index of the next point of the geometry. */
  pointIndex: number;
  completedM: number;
  cost: number;
}

export interface ProgressState {
  lastPosition: LatLon;
  /** The cheapest first. */
  matches: RouteMatch[];
}

export interface RouteProgress {
  /** From 0 to 1. */
  fraction: number;
  completedM: number;
  remainingM: number;
  remainingTimeS: number;
}

/** `state` is null until the hiker has reached the route. */
export function advanceProgress(
  route: IndexedRoute,
  state: ProgressState | null,
  { lat, lon }: LatLon,
): ProgressState | null {
  const position = { lat, lon };
  const projections = selectLocalMinima(route.lineIndex.findWithin(position, MATCH_RADIUS_M));
  if (projections.length === 0) return state;

  const previousMatches = state?.matches ?? [createStartMatch(route)];
  const walkedM = calculateDistance(state?.lastPosition ?? position, position);
  // The previous match stays a candidate, so that passing close to another part of the route causes no jump.
  const matches = [...projections.map((projection) => toCandidate(route, projection)), previousMatches[0]]
    .map((candidate) => {
      const pathCosts = previousMatches.map(
        (previous) => previous.cost + calculateStepCost(candidate.completedM - previous.completedM, walkedM),
      );
      const offsetCost = OFFSET_WEIGHT * calculateDistance(position, candidate.position);
      return { ...candidate, cost: Math.min(...pathCosts) + offsetCost };
    })
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_MATCH_COUNT);
  return { lastPosition: position, matches };
}

export function readProgress(route: IndexedRoute, state: ProgressState | null): RouteProgress {
  const { completedM, pointIndex } = state?.matches[0] ?? createStartMatch(route);
  const total = route.totals[route.totals.length - 1];
  // A match from before an edit of the route may lie beyond its new end.
  const completed = route.totals.at(pointIndex) ?? total;
  const remainingM = Math.max(0, total.distanceM - completedM);
  const remainingMin = estimateDuration({
    distanceM: remainingM,
    ascentM: total.ascentM - completed.ascentM,
    descentM: total.descentM - completed.descentM,
  });
  return {
    fraction: remainingM === 0 ? 1 : completedM / total.distanceM,
    completedM,
    remainingM,
    remainingTimeS: remainingMin * 60,
  };
}

function createStartMatch({ route }: IndexedRoute): RouteMatch {
  return { position: route.geometry[0], pointIndex: 0, completedM: 0, cost: 0 };
}

/** Keeps the closest projection of each pass. */
function selectLocalMinima(projections: LineProjection[]): LineProjection[] {
  const distancesByIndex = new Map(projections.map(({ startIndex, distanceM }) => [startIndex, distanceM]));
  return projections.filter(({ startIndex, fraction, distanceM }) => {
    if (fraction > 0 && fraction < 1) return true;
    const neighborIndex = fraction === 0 ? startIndex - 1 : startIndex + 1;
    return distanceM <= (distancesByIndex.get(neighborIndex) ?? Infinity);
  });
}

function toCandidate({ totals }: IndexedRoute, projection: LineProjection): Omit<RouteMatch, "cost"> {
  const startM = totals[projection.startIndex].distanceM;
  const completedM = startM + projection.fraction * (totals[projection.endIndex].distanceM - startM);
  return { position: projection.position, pointIndex: projection.endIndex, completedM };
}

function calculateStepCost(advanceM: number, walkedM: number): number {
  const mismatchM = Math.abs(advanceM - walkedM);
  return Math.min(mismatchM, JUMP_COST.base + JUMP_COST.perMeter * mismatchM, JUMP_COST.max);
}
