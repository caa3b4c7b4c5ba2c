import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { LocalNotification, Notifier } from "@/platform/notifier";

const ANDROID_13_API_LEVEL = 33;
const CHANNEL_ID = "hike-alerts";
/** Long enough to be felt through a backpack. */
const VIBRATION_PATTERN_MS = [0, 600, 250, 600];

export function createExpoNotifier(): Notifier {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async isPermissionDenied() {
      // Android 13 reports "denied" even before the first prompt, which is when the channel is created.
      if (
        Platform.OS === "android" &&
        Platform.Version >= ANDROID_13_API_LEVEL &&
        !(await Notifications.getNotificationChannelAsync(CHANNEL_ID))
      )
        return false;
      const { status } = await Notifications.getPermissionsAsync();
      return status === Notifications.PermissionStatus.DENIED;
    },

    async requestPermission(channelName) {
      // Android 13 prompts only once a channel exists.
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
          enableVibrate: true,
          vibrationPattern: VIBRATION_PATTERN_MS,
        });
      }
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    show: (notification) => submitNotification(notification, { channelId: CHANNEL_ID }),

    schedule: (notification, delayS) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: delayS,
        channelId: CHANNEL_ID,
      }),

    async cancel(id) {
      await Promise.all([
        Notifications.cancelScheduledNotificationAsync(id),
        Notifications.dismissNotificationAsync(id),
      ]);
    },
  };
}

async function submitNotification(
  { id, title, body }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({ identifier: id, content: { title, body, sound: true }, trigger });
}
