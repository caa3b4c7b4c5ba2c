import { ConnectionError } from "@/api/request";
import { createTestContext } from "@/test/context";
import { createPoint } from "@/test/fixtures/geo";

import { requestRoute } from "../routing";

function requestWaypoints(context, waypoints) {
  return requestRoute(context, { waypoints, roundTrip: false, maxGrade: "T3" }, new AbortController().signal);
}

afterEach(() => jest.useRealTimers());

test("a request fails after 15 s without an answer", async () => {
  const context = await createTestContext();
  context.server.setHandler("/route", () => new Promise(() => {}));
  const onFailure = jest.fn();
  jest.useFakeTimers();

  requestWaypoints(context, [createPoint(0), createPoint(1000)]).catch(onFailure);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.any(ConnectionError));
});

test.each([
  ["too_many_waypoints", Array.from({ length: 51 }, (_, index) => createPoint(index))],
  ["route_too_long", [createPoint(0), createPoint(0, 301_000)]],
])("%s is refused without a request", async (code, waypoints) => {
  const context = await createTestContext();

  await expect(requestWaypoints(context, waypoints)).rejects.toMatchObject({ body: { code } });
  expect(context.server.listRequestUrls("/route")).toEqual([]);
});
