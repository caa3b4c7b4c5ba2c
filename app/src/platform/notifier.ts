export interface LocalNotification {
  /** A notification replaces the shown or scheduled one that has the same id. */
  id: string;
  title: string;
  body: string;
}

/** Local notifications with sound. Without permission they are not shown. */
export interface Notifier {
  isPermissionDenied(): Promise<boolean>;
  /** Prompts if the system allows it. Android lists the notifications under `channelName` in its settings. */
  requestPermission(channelName: string): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** The system shows the notification after `delayS`, even if the app is killed in the meantime. */
  schedule(notification: LocalNotification, delayS: number): Promise<void>;
  /** Removes the shown and the scheduled notification of `id`. */
  cancel(id: string): Promise<void>;
}
