import { useEffect, useState, type ReactElement } from "react";

import { findRoute, listRoutes } from "@/db/route-repository";
import type { RouteSummary } from "@/types/records";

import type { Walk } from "../stand-ins/gps-simulator";
import { CheckboxField, SelectField, usePolledValue } from "./control-fields";
import type { PreviewPlatform } from "./preview-platform";

interface Props {
  platform: PreviewPlatform;
}

const SPEEDS_M_PER_S = [0.5, 0.75, 1, 1.25, 1.5];
const TIME_SCALES = [1, 10, 60, 300];
const OFF_ROUTE_DISTANCE_M = 150;
const ROUTE_POLL_INTERVAL_MS = 1000;

export function GpsControls({ platform }: Props): ReactElement {
  const { gps } = platform;
  const { simulator } = gps;
  const { walk } = simulator;
  const [routes, setRoutes] = useState<RouteSummary[]>([]);
  const walkedFraction = usePolledValue(() => walk.distanceM / (simulator.lineLengthM || 1));
  const updateWalk = (changes: Partial<Walk>): void => void Object.assign(walk, changes);

  useEffect(() => {
    const loadRoutes = async (): Promise<void> => setRoutes(listRoutes((await platform.loadContext()).db));
    const timer = setInterval(loadRoutes, ROUTE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [platform]);

  async function selectRoute(routeId: string): Promise<void> {
    const route = findRoute((await platform.loadContext()).db, routeId);
    if (route) gps.selectRoute(route);
  }

  return (
    <section>
      <h2>GPS simulator</h2>
      <SelectField
        label="Route"
        options={[["", "Choose a saved route"], ...routes.map(({ id, name }): [string, string] => [id, name])]}
        getValue={() => gps.routeId ?? ""}
        onChange={selectRoute}
      />
      <CheckboxField
        label="Walk (off: stand still)"
        getValue={() => walk.isWalking}
        onChange={(isWalking) => updateWalk({ isWalking })}
      />
      <label>
        Walked
        <progress value={walkedFraction} />
      </label>
      <SelectField
        label="Walking speed"
        options={SPEEDS_M_PER_S.map((speed) => [speed, `${(speed * 3.6).toFixed(1)} km/h`])}
        getValue={() => walk.speedMPerS}
        onChange={(speedMPerS) => updateWalk({ speedMPerS })}
      />
      <SelectField
        label="Clock speed"
        options={TIME_SCALES.map((timeScale) => [timeScale, `${timeScale}×`])}
        getValue={() => gps.timeScale}
        onChange={(timeScale) => Object.assign(gps, { timeScale })}
      />
      <CheckboxField
        label={`Leave the route by ${OFF_ROUTE_DISTANCE_M} m`}
        getValue={() => walk.offset !== null}
        onChange={(isOff) => (isOff ? simulator.leaveRoute(OFF_ROUTE_DISTANCE_M) : simulator.returnToRoute())}
      />
      <CheckboxField
        label="GPS noise"
        getValue={() => walk.hasNoise}
        onChange={(hasNoise) => updateWalk({ hasNoise })}
      />
      <CheckboxField
        label="Signal lost"
        getValue={() => !walk.hasSignal}
        onChange={(isLost) => updateWalk({ hasSignal: !isLost })}
      />
    </section>
  );
}
