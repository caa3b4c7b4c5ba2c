import type { RouteResponse } from "@/types/api";
import { findMinimum, sumValues } from "@/utils/array/arrays";

import { HARDEST_GRADE, toGrade, toGradeNumber } from "./grade-numbers";
import type { RoutingGraph } from "./graph";
import { checkRequestLimits, checkRouteDistance, type RoutingRequest } from "./request";
import { createRouteResponse } from "./response";
import { findLegs } from "./search";
import { type Snap, snapWaypoints } from "./snapping";
import { getSpan, type Leg } from "./traversal";

// A harder route is offered if it saves both this distance and this share of the route.
const MIN_ALTERNATIVE_SAVING_M = 1000;
const MIN_ALTERNATIVE_SAVING_RATIO = 0.25;

interface Route {
  legs: Leg[];
  /** The hardest grade on `legs`. */
  grade: number;
  distanceM: number;
}

/** Answers `request` as POST /route does. Throws RouteError. */
export function planRoute(graph: RoutingGraph, request: RoutingRequest): RouteResponse {
  checkRequestLimits(request);
  const maxGrade = toGradeNumber(request.maxGrade);
  const snaps = snapWaypoints(graph, request.waypoints, maxGrade);

  // The cheapest route of all usually keeps to `maxGrade`, so that one search also rules out a harder alternative.
  const harderRoutes: Route[] = [];
  let route = searchRoute(graph, snaps, HARDEST_GRADE, request.roundTrip);
  while (route.grade > maxGrade) {
    harderRoutes.push(route);
    route = searchRoute(graph, snaps, route.grade - 1, request.roundTrip);
  }
  checkRouteDistance(route.distanceM);
  return createRouteResponse(graph, snaps, route.legs, selectHarderAlternative(route, harderRoutes));
}

function searchRoute(graph: RoutingGraph, snaps: Snap[], maxGrade: number, isRoundTrip: boolean): Route {
  const { edgeGrades, edgeLengthsM } = graph.edges;
  const legs = findLegs(graph, snaps, maxGrade, isRoundTrip);
  const traversals = legs.flat();
  return {
    legs,
    grade: traversals.reduce((grade, { edge }) => Math.max(grade, edgeGrades[edge]), 0),
    distanceM: sumValues(traversals, (traversal) => edgeLengthsM[traversal.edge] * getSpan(traversal)),
  };
}

/** The easiest of `harderRoutes` that is much shorter than `route`. */
function selectHarderAlternative(route: Route, harderRoutes: Route[]): RouteResponse["harderAlternative"] {
  const minSavingM = Math.max(MIN_ALTERNATIVE_SAVING_M, MIN_ALTERNATIVE_SAVING_RATIO * route.distanceM);
  const shorterRoutes = harderRoutes.filter(({ distanceM }) => route.distanceM - distanceM >= minSavingM);
  if (shorterRoutes.length === 0) return null;
  const easiestRoute = findMinimum(shorterRoutes, ({ grade }) => grade);
  return { grade: toGrade(easiestRoute.grade), distanceM: easiestRoute.distanceM };
}
