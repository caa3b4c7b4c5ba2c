/**
 * Matches positions to a route with the Viterbi algorithm. Each pass of the route near a position is a candidate, once
 * per direction. The cheapest is the one whose advance along the route agrees best with the distance walked.
 */
import type { LatLon } from "@/types/geo";
import { calculateDistance } from "@/utils/geo/distance";
import type { LineProjection } from "@/utils/geo/line-index";
import { estimateDuration } from "@/utils/plan/duration";

import type { IndexedRoute, RouteTotals } from "./indexed-route";

/** Farther from the route than this, the progress stays as it is. */
const MATCH_RADIUS_M = 60;
/** Cost per metre between the position and the candidate. All costs are in metres. */
const OFFSET_WEIGHT = 0.2;
/** A jump along the route has a limited cost, so that a shortcut or a late start recovers. */
const JUMP_COST = { base: 100, perMeter: 0.05, max: 600 };
/** The route's own direction wins where both fit, as on an out-and-back. */
const REVERSED_START_COST = 30;
/** The direction changes after about half this distance of walking back. */
const DIRECTION_CHANGE_COST = 600;
/** A route imported from a recording can pass the site of a rest hundreds of times. */
const MAX_MATCH_COUNT = 32;

interface Candidate {
  position: LatLon;
  /** Whether the hiker walks from the route's end to its start. */
  isReversed: boolean;
  /** In the direction of the walk. */
  completed: RouteTotals;
}

interface RouteMatch extends Candidate {
  cost: number;
}

export interface ProgressState {
  lastPosition: LatLon;
  /** The cheapest first. */
  matches: RouteMatch[];
}

interface RouteProgress {
  /** From 0 to 1. */
  fraction: number;
  completedM: number;
  /** From the route's own start to the hiker, whatever the direction of the walk. */
  routeDistanceM: number;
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

  const previousMatches = state?.matches ?? createStartMatches(route);
  const walkedM = calculateDistance(state?.lastPosition ?? position, position);
  // The previous match stays a candidate, so that passing close to another part of the route causes no jump.
  const matches = [...projections.flatMap((projection) => createCandidates(route, projection)), previousMatches[0]]
    .map((candidate) => {
      const pathCosts = previousMatches.map(
        (previous) => previous.cost + calculateStepCost(previous, candidate, walkedM),
      );
      const offsetCost = OFFSET_WEIGHT * calculateDistance(position, candidate.position);
      return { ...candidate, cost: Math.min(...pathCosts) + offsetCost };
    })
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_MATCH_COUNT);
  return { lastPosition: position, matches };
}

export function readProgress(route: IndexedRoute, state: ProgressState | null): RouteProgress {
  const [{ isReversed, completed }] = state?.matches ?? createStartMatches(route);
  const total = isReversed ? reverseTotals(route, route.totals[0]) : route.totals[route.totals.length - 1];
  // A match from before an edit of the route may lie beyond its new end.
  const remaining = createTotals((key) => Math.max(0, total[key] - completed[key]));
  return {
    fraction: remaining.distanceM === 0 ? 1 : completed.distanceM / total.distanceM,
    completedM: completed.distanceM,
    routeDistanceM: isReversed ? remaining.distanceM : completed.distanceM,
    remainingM: remaining.distanceM,
    remainingTimeS: estimateDuration(remaining) * 60,
  };
}

function createTotals(getValue: (key: keyof RouteTotals) => number): RouteTotals {
  return { distanceM: getValue("distanceM"), ascentM: getValue("ascentM"), descentM: getValue("descentM") };
}

/** The totals of a walk from the route's end back to the point that has the totals `fromStart`. */
function reverseTotals({ totals }: IndexedRoute, fromStart: RouteTotals): RouteTotals {
  const { distanceM, ascentM, descentM } = createTotals((key) => totals[totals.length - 1][key] - fromStart[key]);
  return { distanceM, ascentM: descentM, descentM: ascentM };
}

function createStartMatches({ route: { geometry }, totals }: IndexedRoute): RouteMatch[] {
  return [
    { position: geometry[0], isReversed: false, completed: totals[0], cost: 0 },
    { position: geometry[geometry.length - 1], isReversed: true, completed: totals[0], cost: REVERSED_START_COST },
  ];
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

function createCandidates(
  route: IndexedRoute,
  { startIndex, endIndex, fraction, position }: LineProjection,
): Candidate[] {
  const [start, end] = [route.totals[startIndex], route.totals[endIndex]];
  const fromStart = createTotals((key) => start[key] + fraction * (end[key] - start[key]));
  return [
    { position, isReversed: false, completed: fromStart },
    { position, isReversed: true, completed: reverseTotals(route, fromStart) },
  ];
}

function calculateStepCost(from: Candidate, to: Candidate, walkedM: number): number {
  if (from.isReversed !== to.isReversed) return DIRECTION_CHANGE_COST;
  const mismatchM = Math.abs(to.completed.distanceM - from.completed.distanceM - walkedM);
  return Math.min(mismatchM, JUMP_COST.base + JUMP_COST.perMeter * mismatchM, JUMP_COST.max);
}
