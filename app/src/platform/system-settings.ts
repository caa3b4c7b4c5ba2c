import type { Settings } from "@/types/settings";

export interface SystemSettings {
  /** Opens the app's page in the phone's settings, where the user changes its permissions. */
  openAppSettings(): Promise<void>;
  /** Applies `theme` to what the system draws for the app, such as pickers and the share sheet. */
  applyTheme(theme: Settings["theme"]): void;
}
