import type { SystemSettings } from "@/platform/system-settings";

export class FakeSystemSettings implements SystemSettings {
  openCount = 0;

  async openAppSettings(): Promise<void> {
    this.openCount++;
  }

  applyTheme(): void {}
}
