import { getLocales } from "expo-localization";
import { atom } from "jotai/vanilla";

import { i18next } from "@/i18n";
import type { Platform } from "@/platform/platform";
import type { ServiceContext } from "@/services/context";
import { settingsAtom } from "@/services/settings/settings";
import { getFormatter } from "@/utils/format/formatter";
import { describeAlert, type AlertText } from "@/utils/recording/alert-text";
import type { RecordingAlert } from "@/utils/recording/alerts";

const WATCHDOG_DELAY_MIN = 10;

const NOTIFICATION_IDS = ["noAccess", "offRoute", "weather", "writeFailed", "restarted", "watchdog"] as const;

type NotificationId = (typeof NOTIFICATION_IDS)[number];

export const areNotificationsDeniedAtom = atom(false);

export async function requestNotificationPermission(context: ServiceContext): Promise<void> {
  await ignoreFailure(context.platform.notifier.requestPermission(i18next.t("recording.settings.title")));
  await refreshNotificationPermission(context);
}

export async function refreshNotificationPermission({ platform, store }: ServiceContext): Promise<void> {
  store.set(areNotificationsDeniedAtom, await platform.notifier.isPermissionDenied().catch(() => true));
}

export function notifyAlert(
  { platform, store }: ServiceContext,
  alert: RecordingAlert & { kind: NotificationId },
): Promise<void> {
  const formatter = getFormatter(store.get(settingsAtom).units, getLocales()[0].languageTag);
  return showNotification(platform, alert.kind, describeAlert(alert, i18next.t, formatter));
}

export function showNotification(platform: Platform, id: NotificationId, { title, message }: AlertText): Promise<void> {
  return ignoreFailure(platform.notifier.show({ id, title, body: message }));
}

/** Schedules or postpones a notification that reaches the hiker if the system kills the app or the fixes stop. */
export function scheduleWatchdog({ notifier }: Platform): Promise<void> {
  const title = i18next.t("recording.alerts.watchdog.title", { minutes: WATCHDOG_DELAY_MIN });
  const body = i18next.t("recording.alerts.watchdog.message");
  return ignoreFailure(notifier.schedule({ id: "watchdog", title, body }, WATCHDOG_DELAY_MIN * 60));
}

export async function cancelNotifications(
  { notifier }: Platform,
  ids: readonly NotificationId[] = NOTIFICATION_IDS,
): Promise<void> {
  await Promise.all(ids.map((id) => ignoreFailure(notifier.cancel(id))));
}

/** A failed notification call must not stop the recording. The app shows every alert itself. */
function ignoreFailure(call: Promise<void>): Promise<void> {
  return call.catch(() => undefined);
}
