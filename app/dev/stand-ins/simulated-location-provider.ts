import type { LocationProvider, LocationTaskHandler } from "@/platform/location-provider";
import type { LocationAccess, LocationFix, LocationPermission, UserPosition } from "@/types/location";

const APPROXIMATE_ACCURACY_M = 3000;

/** The phone's location service: permissions, a clock, and the delivery of the fixes that `emitFixes` receives. */
export class SimulatedLocationProvider implements LocationProvider {
  access: LocationAccess = { permission: "denied", isPrecise: true, areServicesEnabled: true };
  /** The highest permission that the simulated user grants when prompted. */
  promptAnswer: LocationPermission = "always";
  readonly shownPrompts: ("foreground" | "background")[] = [];
  serviceSettingsOpenCount = 0;
  /** Advances only when it is set, so that a walk of hours can be simulated in seconds. */
  time = Date.now();
  position: UserPosition | null = null;
  isTracking = false;
  private taskHandler: LocationTaskHandler | null = null;
  private readonly listeners = new Set<(position: UserPosition) => void>();

  defineTask(handler: LocationTaskHandler): void {
    this.taskHandler = handler;
  }

  /** Sets the permission as the user does in the system settings. */
  setPermission(permission: LocationPermission): void {
    this.promptAnswer = permission;
    this.access = { ...this.access, permission };
  }

  /** Delivers one batch, and resolves when the location task has handled it. */
  async emitFixes(fixes: LocationFix[]): Promise<void> {
    const batch = this.access.isPrecise ? fixes : fixes.map((fix) => ({ ...fix, accuracyM: APPROXIMATE_ACCURACY_M }));
    const lastFix = batch.at(-1);
    if (!lastFix) return;
    const { lat, lon, accuracyM } = lastFix;
    this.position = { lat, lon, accuracyM };
    if (!this.hasAccess()) return;
    this.listeners.forEach((listener) => listener({ lat, lon, accuracyM }));
    if (this.isTracking) await this.taskHandler?.(batch);
  }

  async getAccess(): Promise<LocationAccess> {
    return { ...this.access };
  }

  async requestForegroundPermission(): Promise<void> {
    if (this.access.permission !== "denied") return;
    this.shownPrompts.push("foreground");
    if (this.promptAnswer !== "denied") this.access.permission = "whileUsing";
  }

  async requestBackgroundPermission(): Promise<void> {
    this.shownPrompts.push("background");
    if (this.promptAnswer === "always") this.access.permission = "always";
  }

  async openServiceSettings(): Promise<void> {
    this.serviceSettingsOpenCount++;
  }

  getTime(): number {
    return this.time;
  }

  async getLastKnownPosition(): Promise<UserPosition | null> {
    this.assertAccess();
    return this.position;
  }

  async watchPosition(listener: (position: UserPosition) => void): Promise<() => void> {
    this.assertAccess();
    this.listeners.add(listener);
    if (this.position) listener(this.position);
    return () => this.listeners.delete(listener);
  }

  async startTracking(): Promise<void> {
    this.assertAccess();
    this.isTracking = true;
  }

  async stopTracking(): Promise<void> {
    this.isTracking = false;
  }

  private hasAccess(): boolean {
    return this.access.areServicesEnabled && this.access.permission !== "denied";
  }

  private assertAccess(): void {
    if (!this.hasAccess()) throw new Error("Location permission is denied or location services are disabled.");
  }
}
