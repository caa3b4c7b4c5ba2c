import { screen, userEvent } from "@testing-library/react-native";

import { STORAGE_RESERVE_BYTES } from "@/constants/limits";
import { DAY_MS } from "@/constants/time";
import { updateAreaRow } from "@/db/offline-area-repository";
import { UNAVAILABLE_SOURCES } from "@/test/fixtures/map-data";
import { createOfflineContext, downloadArea, WEST_BBOX } from "@/test/fixtures/offline";
import { renderElement, renderScreen } from "@/test/render";

import { DownloadSheet } from "../download-sheet";
import { OfflineAreasScreen } from "../offline-areas-screen";

let context;

beforeEach(async () => {
  context = await createOfflineContext();
});

it.each([
  ["This area is too large", [8, 46, 10, 47.5], 8e9],
  ["No map for this area", [7, 46, 7.01, 46.01], 8e9],
  ["Not enough storage", WEST_BBOX, STORAGE_RESERVE_BYTES],
])("refuses a download with the message %s", async (expectedText, bbox, freeBytes) => {
  context.platform.documents.freeBytes = freeBytes;

  await renderElement(context, <DownloadSheet bbox={bbox} onClose={jest.fn()} />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Download" })).toBeDisabled();
});

it("says when the restrictions of an area were not checked", async () => {
  context.server.setHandler("/zones", () => ({ zones: [], sourceStatuses: UNAVAILABLE_SOURCES }));
  await downloadArea(context);

  await renderScreen(context, OfflineAreasScreen);

  expect(await screen.findByText("Restrictions not checked")).toBeOnTheScreen();
});

it.each(["zones", "pois"])("does not call an area without its %s ready", async (dataset) => {
  context.server.setHandler(`/${dataset}`, () => ({ [dataset]: [], sourceStatuses: UNAVAILABLE_SOURCES }));
  await downloadArea(context);

  await renderScreen(context, OfflineAreasScreen);

  expect(await screen.findByText("Incomplete")).toBeOnTheScreen();
});

it("updates a stale area", async () => {
  updateAreaRow(context.db, await downloadArea(context), { downloadedAt: Date.now() - 91 * DAY_MS });
  await renderScreen(context, OfflineAreasScreen);

  await userEvent.press(await screen.findByRole("button", { name: "Update" }));

  expect(await screen.findByText("Ready")).toBeOnTheScreen();
});
