import { GRAPH_TILES, ROUTING_CASES } from "@/test/fixtures/routing-vectors";

import { RoutingGraph } from "../graph";
import { planRoute } from "../planner";
import type { RoutingRequest } from "../request";
import { RouteError } from "../route-error";

const graph = new RoutingGraph(GRAPH_TILES);

/** The equivalent of `summarize_result` in the server's write_vectors.py. */
function summarizeResult(routingGraph: RoutingGraph, request: RoutingRequest) {
  try {
    const { geometry, ...summary } = planRoute(routingGraph, request);
    return roundNumbers({ ...summary, middlePoint: geometry[Math.floor(geometry.length / 2)] });
  } catch (error) {
    if (!(error instanceof RouteError)) throw error;
    return { ...error.body, message: undefined };
  }
}

function roundNumbers(summary: object) {
  return JSON.parse(JSON.stringify(summary), (key, value) =>
    typeof value === "number" ? Number(value.toFixed(key === "lat" || key === "lon" ? 7 : 1)) : value,
  );
}

it.each(ROUTING_CASES)("$name, as the server does", ({ request, expected }) => {
  expect(summarizeResult(graph, request)).toEqual(expected);
});

it("finds the same route in any order of the tiles", () => {
  const { request, expected } = ROUTING_CASES[0];

  expect(summarizeResult(new RoutingGraph([...GRAPH_TILES].reverse()), request)).toEqual(expected);
});

it("leaves the graph unchanged", () => {
  planRoute(graph, ROUTING_CASES[0].request);

  expect(graph.network.getLinkCount()).toBe(graph.edges.edgeGrades.length);
});

it("finds no path near a waypoint in a graph without edges", () => {
  expect(summarizeResult(new RoutingGraph([]), ROUTING_CASES[0].request).code).toBe("too_far_from_path");
});
