import { MINUTE_MS } from "@/constants/time";
import { findRecording } from "@/db/recording-repository";
import { updateSettings } from "@/services/settings/settings";
import { createForecast } from "@/test/fixtures/recording";
import { listNotifications, startTestRecording } from "@/test/recording";

import { discardRecording } from "../recorder";

let context;
let simulator;

beforeEach(async () => {
  ({ context, simulator } = await startTestRecording());
});

/** Delivers one fix, `delayMin` after the previous one. */
async function deliverFix(delayMin = 0) {
  context.platform.location.time += delayMin * MINUTE_MS;
  await simulator.advanceTime(1);
}

async function deliverHourlyForecasts(changesByHour) {
  for (const changes of changesByHour) {
    context.server.setHandler("/weather", () => createForecast(changes));
    await deliverFix(60);
  }
}

function makeWeatherUnavailable() {
  const body = { code: "upstream_unavailable", message: "No answer." };
  context.server.setHandler("/weather", () => Response.json(body, { status: 502 }));
}

function countRequests() {
  return context.server.listRequestUrls("/weather").length;
}

it("fetches at the start and then every 60 minutes", async () => {
  const counts = [];
  for (const delayMin of [0, 59, 1]) {
    await deliverFix(delayMin);
    counts.push(countRequests());
  }

  expect(counts).toEqual([1, 1, 2]);
});

it("sends one request for concurrent batches", async () => {
  await Promise.all([simulator.walkDistance(10), simulator.walkDistance(10)]);

  expect(countRequests()).toBe(1);
});

it("rounds the position to two decimals", async () => {
  await simulator.walkDistance(1000);

  expect(context.server.listRequestUrls("/weather")[0].search).toBe("?lat=47.1&lon=9.61");
});

it("sends no request when weather alerts are off", async () => {
  await updateSettings(context, { weatherOn: false });

  await deliverFix();

  expect(countRequests()).toBe(0);
});

it("names the gusts in the user's units", async () => {
  await updateSettings(context, { units: "imperial" });

  await deliverHourlyForecasts([{ windGustsKmh: 80 }]);

  expect(listNotifications(context, "weather")[0].body).toMatch(/^Gusts up to 50\smph from /);
});

it.each([
  ["once while a condition lasts", [{ windGustsKmh: 70 }, { windGustsKmh: 90 }], 1],
  ["again after the condition has cleared", [{ windGustsKmh: 70 }, {}, { windGustsKmh: 70 }], 2],
  ["again for another condition", [{ windGustsKmh: 70 }, { windGustsKmh: 70, hasThunderstorm: true }], 2],
])("alerts %s", async (_name, changesByHour, expectedCount) => {
  await deliverHourlyForecasts(changesByHour);

  expect(listNotifications(context, "weather")).toHaveLength(expectedCount);
});

it("keeps the time of the last success after a failure", async () => {
  await deliverFix();
  const updatedAt = context.platform.location.time;
  makeWeatherUnavailable();

  await deliverFix(60);

  expect(findRecording(context.db).weather).toMatchObject({ hasFailed: true, updatedAt });
});

it("retries 5 minutes after a failure", async () => {
  makeWeatherUnavailable();
  const counts = [];
  for (const delayMin of [0, 4, 1]) {
    await deliverFix(delayMin);
    counts.push(countRequests());
  }

  expect(counts).toEqual([1, 1, 2]);
});

it("drops a forecast that arrives after Discard", async () => {
  context.server.setHandler("/weather", async () => {
    await discardRecording(context);
    return createForecast({ hasThunderstorm: true });
  });

  await deliverFix();

  expect(findRecording(context.db)).toBeNull();
  expect(listNotifications(context, "weather")).toEqual([]);
});
