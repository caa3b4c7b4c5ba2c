import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createExpoNotifier } from "../expo-notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { DENIED: "denied" },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { id: "offRoute", title: "Title", body: "Body" };

afterEach(() => jest.restoreAllMocks());

it("presents notifications with sound in the foreground", async () => {
  createExpoNotifier();

  const behavior = await Notifications.setNotificationHandler.mock.calls[0][0].handleNotification();

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

it("creates a channel of high importance before the prompt on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const { setNotificationChannelAsync, requestPermissionsAsync } = Notifications;

  await createExpoNotifier().requestPermission("Alerts");

  expect(setNotificationChannelAsync).toHaveBeenCalledWith("hike-alerts", expect.objectContaining({ importance: 6 }));
  expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it.each([
  ["denied", true],
  ["granted", false],
  ["undetermined", false],
])("reads the status %s as denied: %j", async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status });

  expect(await createExpoNotifier().isPermissionDenied()).toBe(expected);
});

it("shows a notification at once, with sound, on the alert channel", async () => {
  await createExpoNotifier().show(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "offRoute",
    content: { title: "Title", body: "Body", sound: true },
    trigger: { channelId: "hike-alerts" },
  });
});

it("schedules a notification with a time interval trigger", async () => {
  await createExpoNotifier().schedule(NOTIFICATION, 600);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { type: "timeInterval", seconds: 600, channelId: "hike-alerts" } }),
  );
});

it("cancels both the scheduled and the shown notification", async () => {
  await createExpoNotifier().cancel("offRoute");

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("offRoute");
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("offRoute");
});

it.each([
  ["before", false, null],
  ["after", true, { id: "hike-alerts" }],
])("on Android 13 %s the first prompt, reports a denial as %s", async (_time, isDenied, channel) => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(33);
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied" });

  expect(await createExpoNotifier().isPermissionDenied()).toBe(isDenied);
});
