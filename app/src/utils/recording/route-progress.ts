/**
 * Matches positions to a route with the Viterbi algorithm. Where the route passes a place several times, each pass is
 * a candidate. The cheapest is the one whose advance along the route agrees best with the distance walked.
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
/** A route imported from a recording can pass the site of a rest hundreds of times. */
const MAX_MATCH_COUNT = 16;

interface RouteMatch {
  position: LatLon;
  completed: RouteTotals;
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
        (previous) =>
          previous.cost + calculateStepCost(candidate.completed.distanceM - previous.completed.distanceM, walkedM),
      );
      const offsetCost = OFFSET_WEIGHT * calculateDistance(position, candidate.position);
      return { ...candidate, cost: Math.min(...pathCosts) + offsetCost };
    })
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_MATCH_COUNT);
  return { lastPosition: position, matches };
}

export function readProgress(route: IndexedRoute, state: ProgressState | null): RouteProgress {
  const { completed } = state?.matches[0] ?? createStartMatch(route);
  const total = route.totals[route.totals.length - 1];
  // A match from before an edit of the route may lie beyond its new end.
  const remaining = createTotals((key) => Math.max(0, total[key] - completed[key]));
  return {
    fraction: remaining.distanceM === 0 ? 1 : completed.distanceM / total.distanceM,
    completedM: completed.distanceM,
    remainingM: remaining.distanceM,
    remainingTimeS: estimateDuration(remaining) * 60,
  };
}

function createTotals(getValue: (key: keyof RouteTotals) => number): RouteTotals {
  return { distanceM: getValue("distanceM"), ascentM: getValue("ascentM"), descentM: getValue("descentM") };
}

function createStartMatch({ route, totals }: IndexedRoute): RouteMatch {
  return { position: route.geometry[0], completed: totals[0], cost: 0 };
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
  const [start, end] = [totals[projection.startIndex], totals[projection.endIndex]];
  const completed = createTotals((key) => start[key] + projection.fraction * (end[key] - start[key]));
  return { position: projection.position, completed };
}

function calculateStepCost(advanceM: number, walkedM: number): number {
  const mismatchM = Math.abs(advanceM - walkedM);
  return Math.min(mismatchM, JUMP_COST.base + JUMP_COST.perMeter * mismatchM, JUMP_COST.max);
}
