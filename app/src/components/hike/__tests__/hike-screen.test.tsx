import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { sql } from "drizzle-orm";
import { AppState } from "react-native";

import { findHike, updateHike } from "@/db/hike-repository";
import { findRoute } from "@/db/route-repository";
import { deleteHike } from "@/services/hike/delete-hike";
import { publishRecordEdit } from "@/services/record-changes";
import { readSummitLog } from "@/services/summit/summit-log";
import { createTestContext } from "@/test/context";
import { saveAscent, saveHike } from "@/test/fixtures/hikes";
import { CHECKED_SOURCES, createPoi, createZone } from "@/test/fixtures/map-data";
import { renderScreen } from "@/test/render";

import { HikeScreen } from "../hike-screen";

/** The first render of the content loads lazily required modules. */
const RENDER_TIMEOUT = { timeout: 30_000 };

let context, db, hike;

beforeEach(async () => {
  context = await createTestContext();
  db = context.db;
  hike = saveHike(db);
});

function ReviewScreen({ navigation, route }) {
  return <HikeScreen navigation={navigation} route={{ ...route, name: "HikeReview" }} />;
}

async function renderReview() {
  const result = await renderScreen(context, ReviewScreen, { hikeId: hike.id });
  await screen.findByText(/No known restrictions|crossed a restricted area/, {}, RENDER_TIMEOUT);
  return result;
}

function typeNotes(text) {
  fireEvent.changeText(screen.getByLabelText("Notes"), text);
}

async function receiveNotes(notes) {
  updateHike(db, hike.id, { notes });
  await act(() => publishRecordEdit(context));
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

describe("notes", () => {
  it("are saved when the user leaves at once", async () => {
    await renderReview();

    typeNotes("Saw an ibex");
    await screen.unmountAsync();

    expect(findHike(db, hike.id).notes).toBe("Saw an ibex");
  });

  it("are saved when the app leaves the foreground", async () => {
    await renderReview();

    typeNotes("Saw an ibex");
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background")));

    expect(findHike(db, hike.id).notes).toBe("Saw an ibex");
  });

  it("outlive a failed save, and are saved on the next visit", async () => {
    await renderReview();
    db.run(sql`pragma query_only = on`);
    typeNotes("Saw an ibex");
    await screen.unmountAsync();
    db.run(sql`pragma query_only = off`);

    await renderReview();

    await waitFor(() => expect(findHike(db, hike.id).notes).toBe("Saw an ibex"), RENDER_TIMEOUT);
  });

  it("follow an edit from another device instead of overwriting it", async () => {
    await renderReview();

    await receiveNotes("From the tablet");
    await screen.findByDisplayValue("From the tablet");
    await screen.unmountAsync();

    expect(findHike(db, hike.id).notes).toBe("From the tablet");
  });

  it("keep an edit that arrives from another device while the user types", async () => {
    await renderReview();
    typeNotes("Saw an ibex");

    await receiveNotes("From the tablet");
    await screen.findByDisplayValue(/From the tablet/);
    await screen.unmountAsync();

    expect(findHike(db, hike.id).notes).toBe("From the tablet\nSaw an ibex");
  });

  it("keep the saved part of the typed text when sync replaces it", async () => {
    await renderReview();
    typeNotes("Saw an ibex");
    await waitFor(() => expect(findHike(db, hike.id).notes).toBe("Saw an ibex"), RENDER_TIMEOUT);

    await receiveNotes("From the tablet");
    await screen.findByDisplayValue(/From the tablet/);
    await screen.unmountAsync();

    expect(findHike(db, hike.id).notes).toBe("From the tablet\nSaw an ibex");
  });
});

describe("summits", () => {
  it("celebrates a suggested summit once it is confirmed", async () => {
    saveAscent(db, hike, createPoi(), false);
    await renderReview();
    expect(screen.queryByText("New summit!")).toBeNull();

    await pressButton("Confirm");

    expect(await screen.findByText("New summit!")).toBeOnTheScreen();
  });

  it("restores a removed summit", async () => {
    saveAscent(db, hike);
    await renderReview();
    await pressButton("Remove Testhorn");
    await pressButton("Remove");

    await pressButton("1 removed");
    await pressButton("Count Testhorn again");

    await screen.findByText("New summit!");
    expect(readSummitLog(db).summits).toHaveLength(1);
  });
});

it("names a zone that the track crossed", async () => {
  context.server.setHandler("/zones", () => ({ zones: [createZone()], sourceStatuses: CHECKED_SOURCES }));

  await renderReview();

  expect(screen.getByText("Larch Moor")).toBeOnTheScreen();
});

it("opens a new route along the track on Plan this again", async () => {
  const { onNavigate } = await renderReview();

  await pressButton("Plan this again");

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  const { routeId } = onNavigate.mock.calls[0][0].params;
  expect(findRoute(db, routeId)).toMatchObject({ name: hike.name, distanceM: expect.closeTo(2000, 0) });
});

it("says so when the open hike is deleted elsewhere", async () => {
  await renderReview();

  await act(() => deleteHike(context, hike.id).then(() => publishRecordEdit(context)));

  expect(await screen.findByText("This hike has been deleted")).toBeOnTheScreen();
});
