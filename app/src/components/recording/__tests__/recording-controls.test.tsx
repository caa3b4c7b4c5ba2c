import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { findRecording } from "@/db/recording-repository";
import { pauseRecording } from "@/services/recording/recorder";
import { recoverRecording } from "@/services/recording/recovery";
import { settingsAtom } from "@/services/settings/settings";
import { createTestContext } from "@/test/context";
import { CHECKED_SOURCES, createZone } from "@/test/fixtures/map-data";
import { restartProcess, setDatabaseReadOnly, startTestRecording } from "@/test/recording";
import { renderElement } from "@/test/render";
import { getToday } from "@/utils/date/local-date";

import { AlertsPanel } from "../alerts-panel";
import { RecordingControls } from "../recording-controls";
import { RecordingNotices } from "../recording-notices";

it("shows the completed share and what remains of the route", async () => {
  const { context, simulator } = await startTestRecording();
  await simulator.walkDistance(1001);

  await renderElement(context, <RecordingControls />);

  expect(await screen.findByText("50% completed")).toBeOnTheScreen();
  // 100 m of ascent take 20 min, plus half of the 15 min for 1 km.
  expect(screen.getByText("999 m · 27 min to go")).toBeOnTheScreen();
});

it("disables Finish for the second tap of a double tap on Pause", async () => {
  const { context } = await startTestRecording();
  await renderElement(context, <RecordingControls />);
  const pauseButton = await screen.findByRole("button", { name: "Pause" });

  await act(async () => fireEvent.press(pauseButton));

  expect(screen.getByRole("button", { name: "Finish" })).toBeDisabled();
});

it("keeps a recording without a point when Finish is pressed, and explains why", async () => {
  const { context } = await startTestRecording();
  await pauseRecording(context);
  await renderElement(context, <RecordingControls />);

  await userEvent.press(await screen.findByRole("button", { name: "Finish" }));

  expect(screen.getByText("No position recorded yet")).toBeOnTheScreen();
  expect(findRecording(context.db)).not.toBeNull();
});

it("shows a failed write", async () => {
  const { context, simulator } = await startTestRecording();
  setDatabaseReadOnly(context, true);
  await simulator.walkDistance(10);

  await renderElement(context, <RecordingNotices />);

  expect(await screen.findByText("Your track is not being saved")).toBeOnTheScreen();
});

it("names a zone that is valid today but not on the planned date", async () => {
  const { context } = await startTestRecording();
  const zones = [createZone({ validFrom: getToday(), validTo: getToday() })];
  context.server.setHandler("/zones", () => ({ zones, sourceStatuses: CHECKED_SOURCES }));

  await renderElement(context, <RecordingNotices />);

  expect(await screen.findByText("Larch Moor")).toBeOnTheScreen();
});

it("does not show a dismissed alert again after a restart", async () => {
  const { context, simulator } = await startTestRecording();
  context.server.setHandler("/zones", () => ({ zones: [createZone()], sourceStatuses: CHECKED_SOURCES }));
  simulator.leaveRoute(150);
  await simulator.advanceTime(15);
  await renderElement(context, <RecordingNotices />);
  await userEvent.press(await screen.findByRole("button", { name: "OK" }));
  await screen.unmountAsync();
  const restartedContext = await restartProcess(context);
  recoverRecording(restartedContext);

  await renderElement(restartedContext, <RecordingNotices />);

  expect(await screen.findByText("Larch Moor")).toBeOnTheScreen();
  expect(screen.queryByText("You are off route")).toBeNull();
});

it("lets a screen reader adjust the off-route threshold", async () => {
  const context = await createTestContext();
  await renderElement(context, <AlertsPanel />);

  fireEvent(screen.getByRole("slider"), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(context.store.get(settingsAtom).offRouteThresholdM).toBe(110);
});
