import { waitFor } from "@testing-library/react-native";

import { confirmAscent, listAscentsOfHike, removeAscent } from "@/db/ascent-repository";
import { hikes, tracks } from "@/db/schema/hikes";
import { ascents, summitChecks, summits } from "@/db/schema/summits";
import { updateSummitNote } from "@/db/summit-repository";
import { isOnlineAtom } from "@/services/connection/connection-state";
import { deleteHike } from "@/services/hike/delete-hike";
import { publishRecordEdit } from "@/services/record-changes";
import { createTestContext } from "@/test/context";
import { createTrack, saveHike } from "@/test/fixtures/hikes";
import { CHECKED_SOURCES, createPoi, UNAVAILABLE_SOURCES } from "@/test/fixtures/map-data";
import { getSummitId } from "@/utils/summit/summit-id";

import { startSummitDetection } from "../detection-job";
import { detectPendingSummits } from "../pending-detection";
import { readSummitDetails, readSummitLog } from "../summit-log";
import { findTrackSummits } from "../track-summits";

const POI_RESPONSE = { pois: [createPoi()], sourceStatuses: CHECKED_SOURCES };
const SUMMIT_ID = getSummitId(createPoi().osmId);
const HIKE_ID = "hike";

async function createDevice() {
  const device = await createTestContext();
  device.server.setHandler("/pois", () => POI_RESPONSE);
  saveHike(device.db, { id: HIKE_ID });
  return device;
}

let context, db;

beforeEach(async () => {
  context = await createDevice();
  db = context.db;
});

async function repeatDetection() {
  db.delete(summitChecks).run();
  await detectPendingSummits(context);
}

it("logs a reached peak with one ascent", async () => {
  await detectPendingSummits(context);

  expect(readSummitLog(db)).toEqual({
    summits: [{ id: SUMMIT_ID, name: "Testhorn", eleM: 2000, ascentCount: 1, lastDate: "2026-07-10" }],
    ascentsByYear: [{ year: 2026, count: 1 }],
    uncheckedHikeIds: [],
    suggestionHikeIds: [],
  });
});

it("marks only the earliest ascent as the first", async () => {
  const earlierHike = saveHike(db, { localDate: "2020-07-01" });

  await detectPendingSummits(context);

  expect([earlierHike.id, HIKE_ID].map((hikeId) => listAscentsOfHike(db, hikeId)[0].isFirst)).toEqual([true, false]);
});

it("works offline from cached peaks", async () => {
  await findTrackSummits(context, createTrack());
  context.store.set(isOnlineAtom, false);

  await detectPendingSummits(context);

  expect(readSummitLog(db)).toMatchObject({ summits: [{ name: "Testhorn" }], uncheckedHikeIds: [] });
});

it("logs the known peaks but stays pending when a source is unavailable", async () => {
  context.server.setHandler("/pois", () => ({ ...POI_RESPONSE, sourceStatuses: UNAVAILABLE_SOURCES }));

  await detectPendingSummits(context);

  expect(readSummitLog(db)).toMatchObject({ summits: [{ name: "Testhorn" }], uncheckedHikeIds: [HIKE_ID] });
});

it("waits for a track that sync delivers after its hike", async () => {
  const trackRow = db.delete(tracks).returning().get();
  await detectPendingSummits(context);
  db.insert(tracks).values(trackRow).run();

  await detectPendingSummits(context);

  expect(readSummitLog(db).summits).toHaveLength(1);
});

it("does not count an ascent whose hike is missing", async () => {
  await detectPendingSummits(context);

  db.delete(hikes).run();

  expect(readSummitLog(db)).toMatchObject({ summits: [], ascentsByYear: [] });
});

it("saves nothing for a hike that is deleted while the peaks load", async () => {
  context.server.setHandler("/pois", () => deleteHike(context, HIKE_ID).then(() => POI_RESPONSE));

  await detectPendingSummits(context);

  expect(db.select().from(ascents).all()).toEqual([]);
});

it.each([
  ["summit", summits],
  ["ascent", ascents],
])("gives a detected %s the same id on two devices, and loses to any edit", async (_, table) => {
  const otherDevice = await createDevice();

  await Promise.all([context, otherDevice].map(detectPendingSummits));

  expect(db.select().from(table).get()).toMatchObject({
    id: otherDevice.db.select().from(table).get().id,
    updatedAt: 0,
  });
});

it("keeps a removal through later detection", async () => {
  await detectPendingSummits(context);
  removeAscent(db, listAscentsOfHike(db, HIKE_ID)[0].id);

  await repeatDetection();

  expect(readSummitLog(db).summits).toEqual([]);
});

it("keeps a summit's note through later detection", async () => {
  await detectPendingSummits(context);
  updateSummitNote(db, SUMMIT_ID, "Fine view");

  await repeatDetection();

  expect(readSummitDetails(db, SUMMIT_ID).summit.note).toBe("Fine view");
});

describe("a suggestion", () => {
  beforeEach(async () => {
    context.server.setHandler("/pois", () => ({ ...POI_RESPONSE, pois: [createPoi({ eleM: 2100 })] }));
    await detectPendingSummits(context);
  });

  it("does not count by itself", () => {
    expect(readSummitLog(db)).toMatchObject({ summits: [], suggestionHikeIds: [HIKE_ID] });
  });

  it("keeps its confirmation through later detection", async () => {
    confirmAscent(db, listAscentsOfHike(db, HIKE_ID)[0].id);

    await repeatDetection();

    expect(readSummitLog(db)).toMatchObject({ summits: [{ ascentCount: 1 }], suggestionHikeIds: [] });
  });
});

describe("the background job", () => {
  let stopJob;
  afterEach(() => stopJob());

  function countAscents() {
    return readSummitLog(db).summits.at(0)?.ascentCount ?? 0;
  }

  it("runs at launch", async () => {
    stopJob = startSummitDetection(context);

    await waitFor(() => expect(countAscents()).toBe(1));
  });

  it("runs after an edit", async () => {
    stopJob = startSummitDetection(context);
    await detectPendingSummits(context);

    saveHike(db);
    await publishRecordEdit(context);

    await waitFor(() => expect(countAscents()).toBe(2));
  });

  it("runs when the app is next online", async () => {
    context.store.set(isOnlineAtom, false);
    stopJob = startSummitDetection(context);
    await detectPendingSummits(context);
    expect(countAscents()).toBe(0);

    context.store.set(isOnlineAtom, true);

    await waitFor(() => expect(countAscents()).toBe(1));
  });
});
