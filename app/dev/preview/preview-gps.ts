import { SECOND_MS } from "@/constants/time";
import { loadServiceContext } from "@/services/load-context";
import { createLocationTask } from "@/services/recording/location-task";
import { boundRouteAtom, recordingAtom } from "@/services/recording/recording-store";
import type { PlannedRoute } from "@/types/records";
import { hasPoints } from "@/utils/recording/recording";

import { GpsSimulator } from "../stand-ins/gps-simulator";
import type { SimulatedLocationProvider } from "../stand-ins/simulated-location-provider";
import type { StandInPlatform } from "../stand-ins/stand-in-platform";

const STORAGE_KEY = "preview.gps";
/** The village of the sample region. */
const DEFAULT_POSITION = { lat: 46.60968, lon: -30.3826, ele: 1324 };

/** Runs the GPS simulator in real time, and keeps its state and the permissions across a reload. */
export class PreviewGps {
  readonly simulator: GpsSimulator;
  /** Simulated seconds per real second. At 0 the simulation moves only through the simulator's methods. */
  timeScale = 1;
  /** The saved route that the simulator walks. */
  routeId: string | null = null;
  private readonly provider: SimulatedLocationProvider;

  constructor(provider: SimulatedLocationProvider) {
    this.provider = provider;
    this.simulator = new GpsSimulator(provider, [DEFAULT_POSITION]);
    this.restoreState();
    addEventListener("pagehide", () => this.saveState());
  }

  async start(platform: StandInPlatform): Promise<void> {
    this.provider.defineTask(createLocationTask(platform));
    setInterval(() => this.runTick(), SECOND_MS);

    // A new recording that follows a route begins at the route's start.
    const { store } = await loadServiceContext(platform);
    store.sub(boundRouteAtom, () => {
      const route = store.get(boundRouteAtom)?.route;
      const recording = store.get(recordingAtom);
      if (route && recording && !hasPoints(recording)) this.selectRoute(route);
    });
  }

  selectRoute({ id, geometry }: PlannedRoute): void {
    this.routeId = id;
    this.simulator.setLine(geometry);
  }

  private runTick(): void {
    const { walk, lineLengthM } = this.simulator;
    if (this.timeScale === 0) return;
    if (walk.isWalking && walk.distanceM === lineLengthM) {
      // Otherwise the wait for Finish would add hours to the hike.
      walk.isWalking = false;
      this.timeScale = 1;
    }
    this.provider.time = Math.max(this.provider.time, Date.now() - SECOND_MS);
    void this.simulator.advanceTime(this.timeScale);
  }

  private saveState(): void {
    const { access, promptAnswer, time, position } = this.provider;
    const { timeScale, routeId, simulator } = this;
    const provider = { access, promptAnswer, time, position };
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ provider, walk: simulator.walk, timeScale, routeId }));
  }

  private restoreState(): void {
    const storedText = sessionStorage.getItem(STORAGE_KEY);
    if (storedText === null) return;
    const { provider, walk, ...ownFields } = JSON.parse(storedText);
    Object.assign(this, ownFields);
    Object.assign(this.provider, provider);
    this.simulator.setLine(walk.line);
    Object.assign(this.simulator.walk, walk);
  }
}
