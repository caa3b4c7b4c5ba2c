import { findRoute, saveRoute } from "@/db/route-repository";
import { createTestContext } from "@/test/context";
import { CHECKED_SOURCES, createZone, UNAVAILABLE_SOURCES } from "@/test/fixtures/map-data";
import { createRoute } from "@/test/fixtures/routes";

import { checkRouteRestrictions } from "../route-restrictions";

/** Returns the stored route from before and after the check. */
async function checkRoute(zonesResponse) {
  const context = await createTestContext();
  const route = createRoute({ restrictionHits: ["way/7"] });
  context.server.setHandler("/zones", () => zonesResponse);
  saveRoute(context.db, route);
  const savedRoute = findRoute(context.db, route.id);
  await checkRouteRestrictions(context, route.id, route.plannedDate);
  return { savedRoute, checkedRoute: findRoute(context.db, route.id) };
}

test("a check stores the route's zones without counting as an edit", async () => {
  const zone = createZone();

  const { savedRoute, checkedRoute } = await checkRoute({ zones: [zone], sourceStatuses: CHECKED_SOURCES });

  expect(checkedRoute).toMatchObject({ restrictionHits: [zone.id], updatedAt: savedRoute.updatedAt });
});

test("a failed check keeps the stored zones", async () => {
  const { checkedRoute } = await checkRoute({ zones: [], sourceStatuses: UNAVAILABLE_SOURCES });

  expect(checkedRoute.restrictionHits).toEqual(["way/7"]);
});
