import { i18next } from "@/i18n";
import { START_TIME } from "@/test/fixtures/geo";
import { createZone } from "@/test/fixtures/map-data";
import { createForecast } from "@/test/fixtures/recording";
import { getFormatter } from "@/utils/format/formatter";

import { describeAlert } from "../alert-text";
import { getAlertId, listAlerts } from "../alerts";
import { createRecording } from "../recording";
import { applyForecast, NO_WEATHER } from "../weather";

const FORMATTER = getFormatter("metric", "en-GB");
const START_TEXT = FORMATTER.formatTime(START_TIME);
const FULL_ACCESS = { permission: "always", isPrecise: true, areServicesEnabled: true };
const OFF_ROUTE = { sampleCount: 3, alert: { raisedAt: START_TIME - 1, distanceM: 150, direction: "S" } };
const STORM = applyForecast(NO_WEATHER, createForecast({ hasThunderstorm: true }), START_TIME);

function listTitles({ recording, ...sources }) {
  const alerts = listAlerts({
    recording: { ...createRecording("hike", null, START_TIME), lastSampleAt: START_TIME, ...recording },
    time: START_TIME + 60_000,
    access: FULL_ACCESS,
    hasTrackingFailed: false,
    writeFailedAt: null,
    areNotificationsDenied: false,
    isOnline: true,
    weatherOn: true,
    zoneCheck: { zones: [], freshness: { state: "checked" } },
    ...sources,
  });
  return alerts.map((alert) => describeAlert(alert, i18next.t, FORMATTER).title);
}

it("lists nothing while the recording works", () => {
  expect(listTitles({})).toEqual([]);
});

it.each([
  ["Location access is off", { access: { ...FULL_ACCESS, permission: "denied" }, hasTrackingFailed: true }],
  ["Location services are off", { access: { ...FULL_ACCESS, areServicesEnabled: false } }],
  ["Precise location is off", { access: { ...FULL_ACCESS, isPrecise: false } }],
  ["Your track may have gaps", { access: { ...FULL_ACCESS, permission: "whileUsing" } }],
  ["GPS did not start", { hasTrackingFailed: true }],
  ["Your track is not being saved", { writeFailedAt: START_TIME }],
  ["Notifications are off", { areNotificationsDenied: true }],
  ["Looking for GPS…", { recording: { lastSampleAt: null } }],
  [`No GPS signal since ${START_TEXT}`, { time: START_TIME + 60_001 }],
  ["Restrictions not checked", { zoneCheck: { zones: [], freshness: { state: "unchecked" } } }],
  ["This route crosses a restricted area", { zoneCheck: { zones: [createZone()], freshness: { state: "checked" } } }],
  ["Weather not updated since you started", { recording: { weather: { ...NO_WEATHER, hasFailed: true } } }],
])("lists “%s”", (expectedTitle, sources) => {
  expect(listTitles(sources)).toEqual([expectedTitle]);
});

it("replaces the weather alert with the time of the last update when offline", () => {
  expect(listTitles({ recording: { weather: STORM }, isOnline: false })).toEqual([
    `Weather not updated since ${START_TEXT}`,
  ]);
});

it("lists nothing about the weather when weather alerts are off", () => {
  expect(listTitles({ recording: { weather: { ...STORM, hasFailed: true } }, weatherOn: false })).toEqual([]);
});

it("lists a new hazard before an older one", () => {
  expect(listTitles({ recording: { offRoute: OFF_ROUTE, weather: STORM } })).toEqual([
    "Weather warning",
    "You are off route",
  ]);
});

it("lists no hazard while paused", () => {
  expect(listTitles({ recording: { status: "paused", offRoute: OFF_ROUTE, weather: STORM } })).toEqual([]);
});

it("does not show the way back from before a pause", () => {
  expect(listTitles({ recording: { offRoute: OFF_ROUTE, lastSampleAt: null } })).toEqual(["Looking for GPS…"]);
});

it("gives the zone alert a new id when a further zone is found, so that a dismissal does not hide it", () => {
  const zones = [createZone(), createZone({ id: "closure/2" })];

  expect(getAlertId({ kind: "zones", zones })).not.toBe(getAlertId({ kind: "zones", zones: zones.slice(0, 1) }));
});
