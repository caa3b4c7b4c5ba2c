import { createPoint } from "@/test/fixtures/geo";
import { createRoute } from "@/test/fixtures/routes";

import { GpsSimulator } from "../../../../dev/stand-ins/gps-simulator";
import { SimulatedLocationProvider } from "../../../../dev/stand-ins/simulated-location-provider";
import { indexRoute } from "../indexed-route";
import { applyFixes, createRecording } from "../recording";
import { readProgress } from "../route-progress";

/** Parses "east,north" pairs in metres. */
function parseLine(text) {
  return text.split(" ").map((pair) => createPoint(...pair.split(",").map(Number)));
}

const STRAIGHT = parseLine("0,0 2000,0");
const OUT_AND_BACK = parseLine("0,0 500,0 1000,200 500,0 0,0");
const LOOP = parseLine("0,0 500,0 500,500 0,500 0,0");
const FIGURE_OF_EIGHT = parseLine("0,0 300,200 300,-200 0,0 -300,200 -300,-200 0,0");
const SWITCHBACKS = parseLine("0,0 150,10 0,20 150,30 0,40 150,50 0,60 150,70 0,80 150,90 1000,90");
const CLIMB = Array.from({ length: 201 }, (_, index) => createPoint(20 * index, 0, 1000 + 6 * index));

/** Walks `walkedLine` and returns the progress on `geometry` after every 5 m. */
function trackProgress(geometry, walkedLine, { hasNoise = false } = {}) {
  const route = indexRoute(createRoute({ geometry }));
  const provider = new SimulatedLocationProvider();
  const simulator = new GpsSimulator(provider, walkedLine);
  Object.assign(simulator.walk, { isWalking: true, hasNoise });
  let recording = createRecording("hike", "route", provider.time);
  const steps = [];
  while (simulator.walk.distanceM < simulator.lineLengthM) {
    recording = applyFixes(recording, simulator.generateFixes(5), { route, offRouteThresholdM: null }).recording;
    steps.push({ walkedM: simulator.walk.distanceM, ...readProgress(route, recording.progress) });
  }
  return steps;
}

function findMaxError(steps) {
  return Math.max(...steps.map((step) => Math.abs(step.completedM - step.walkedM)));
}

describe.each([
  ["an out-and-back", OUT_AND_BACK],
  ["a loop", LOOP],
  ["a figure of eight", FIGURE_OF_EIGHT],
  ["switchbacks", SWITCHBACKS],
])("on %s", (_name, line) => {
  it("stays within 15 m of the distance walked", () => {
    expect(findMaxError(trackProgress(line, line))).toBeLessThan(15);
  });

  it("stays within 60 m of the distance walked with GPS noise", () => {
    expect(findMaxError(trackProgress(line, line, { hasNoise: true }))).toBeLessThan(60);
  });
});

describe("against the route's direction", () => {
  it.each([
    ["a one-way route", STRAIGHT],
    ["a loop", LOOP],
    ["a figure of eight", FIGURE_OF_EIGHT],
    ["a loop with a shared approach", parseLine("-500,0 0,0 500,0 500,500 0,500 0,0 -500,0")],
    ["switchbacks", SWITCHBACKS],
  ])("stays within 60 m of the distance walked on %s with GPS noise", (_name, line) => {
    expect(findMaxError(trackProgress(line, line.toReversed(), { hasNoise: true }))).toBeLessThan(60);
  });

  it("measures the position in the profile from the route's own start", () => {
    expect(trackProgress(STRAIGHT, parseLine("2000,0 1500,0")).at(-1).routeDistanceM).toBeCloseTo(1500, -1);
  });

  it("estimates the remaining time of a climb as a descent", () => {
    const { remainingTimeS } = trackProgress(CLIMB, CLIMB.toReversed().slice(0, 101)).at(-1);

    // 600 m of descent take 1.2 h, plus half of the 30 min for 2 km.
    expect(remainingTimeS / 3600).toBeCloseTo(1.45, 1);
  });

  it("keeps the direction while the hiker goes back 150 m", () => {
    expect(trackProgress(STRAIGHT, parseLine("0,0 650,0 500,0")).at(-1).fraction).toBeCloseTo(0.25, 1);
  });

  it("counts toward the start once the hiker has turned back for good", () => {
    expect(trackProgress(STRAIGHT, parseLine("0,0 800,0 200,0")).at(-1).remainingM).toBeCloseTo(200, -1);
  });
});

it("does not finish a loop that is approached along its last leg", () => {
  const steps = trackProgress(LOOP, parseLine("0,50 0,0 200,0"));

  expect(Math.max(...steps.map((step) => step.fraction))).toBeCloseTo(0.1, 1);
});

it("shows 0% until the hiker reaches the route", () => {
  expect(trackProgress(STRAIGHT, parseLine("1000,600 1000,300")).at(-1).fraction).toBe(0);
});

it("recovers when the hiker joins late", () => {
  expect(trackProgress(LOOP, parseLine("800,250 500,250 500,500")).at(-1).fraction).toBeCloseTo(0.5, 1);
});

it("recovers after a shortcut", () => {
  expect(trackProgress(LOOP, parseLine("0,0 250,0 250,500 0,500")).at(-1).fraction).toBeCloseTo(0.75, 1);
});

it("switches to the return leg when the hiker turns back early", () => {
  expect(trackProgress(OUT_AND_BACK, parseLine("0,0 500,0 100,0")).at(-1).remainingM).toBeLessThan(110);
});

it("estimates the remaining time from the remaining distance and ascent", () => {
  const { remainingTimeS } = trackProgress(CLIMB, CLIMB.slice(0, 101)).at(-1);

  // 600 m of ascent take 2 h, plus half of the 30 min for 2 km.
  expect(remainingTimeS / 3600).toBeCloseTo(2.25, 1);
});
