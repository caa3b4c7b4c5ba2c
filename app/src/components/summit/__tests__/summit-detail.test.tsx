import { screen, userEvent } from "@testing-library/react-native";

import { createTestContext } from "@/test/context";
import { saveAscent, saveHike, savePhotoRecord } from "@/test/fixtures/hikes";
import { createPoi } from "@/test/fixtures/map-data";
import { renderScreen } from "@/test/render";
import { getSummitId } from "@/utils/summit/summit-id";

import { SummitDetailScreen } from "../summit-detail-screen";

it("offers the map for a photo that has a time but no position", async () => {
  const context = await createTestContext();
  const hike = saveHike(context.db);
  saveAscent(context.db, hike);
  savePhotoRecord(context.db, hike, { takenAt: hike.endedAt });
  await renderScreen(context, SummitDetailScreen, { summitId: getSummitId(createPoi().osmId) });

  await userEvent.press(await screen.findByRole("button", { name: "Photo 1 of 1" }));

  expect(await screen.findByRole("button", { name: "Show on map" })).toBeOnTheScreen();
});
