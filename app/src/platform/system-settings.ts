export interface SystemSettings {
  /** Opens the app's page in the phone's settings, where the user changes its permissions. */
  openAppSettings(): Promise<void>;
}
