import { fetchWeather } from "@/api/weather";
import type { ServiceContext } from "@/services/context";
import { settingsAtom } from "@/services/settings/settings";
import { applyForecast, isWeatherDue } from "@/utils/recording/weather";

import { notifyAlert } from "./notifications";
import { commitState, recordingAtom } from "./recording-store";

/** Fetches the forecast for the last sample if it is due, and notifies the hiker of each new condition. */
export async function checkWeather(context: ServiceContext): Promise<void> {
  const { api, store, platform } = context;
  const recording = store.get(recordingAtom);
  const time = platform.location.getTime();
  if (!recording?.filter || !store.get(settingsAtom).weatherOn || !isWeatherDue(recording.weather, time)) return;

  // Committed before the request, so that the batches that arrive during it send no second one.
  commitState(context, { ...recording, weather: { ...recording.weather, requestedAt: time } });
  const forecast = await fetchWeather(api, recording.filter.lastSample).catch(() => null);

  const current = store.get(recordingAtom);
  if (current?.hikeId !== recording.hikeId || current.status === "paused") return;
  const weather = forecast ? applyForecast(current.weather, forecast, time) : { ...current.weather, hasFailed: true };
  commitState(context, { ...current, weather });
  if (weather.raisedAt !== current.weather.raisedAt) {
    await notifyAlert(context, { kind: "weather", warnings: weather.warnings });
  }
}
