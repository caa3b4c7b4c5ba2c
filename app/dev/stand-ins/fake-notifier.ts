import type { LocalNotification, Notifier } from "@/platform/notifier";

export class FakeNotifier implements Notifier {
  isDenied = false;
  /** Every notification that was shown, in order. */
  readonly history: LocalNotification[] = [];
  readonly visibleIds = new Set<string>();
  /** The delay of each scheduled notification, by its id. They are never delivered. */
  readonly scheduledDelays = new Map<string, number>();

  async isPermissionDenied(): Promise<boolean> {
    return this.isDenied;
  }

  async requestPermission(): Promise<void> {}

  async show(notification: LocalNotification): Promise<void> {
    if (this.isDenied) return;
    this.history.push(notification);
    this.visibleIds.add(notification.id);
  }

  async schedule({ id }: LocalNotification, delayS: number): Promise<void> {
    this.scheduledDelays.set(id, delayS);
  }

  async cancel(id: string): Promise<void> {
    this.visibleIds.delete(id);
    this.scheduledDelays.delete(id);
  }
}
