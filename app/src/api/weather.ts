import type { WeatherForecast } from "@/types/api";
import type { LatLon } from "@/types/geo";

import { sendRequest, type Api } from "./request";

/** About 1 km: the exact position never leaves the phone. */
const COORDINATE_DECIMALS = 2;

export function fetchWeather(api: Api, position: LatLon): Promise<WeatherForecast> {
  const [lat, lon] = [position.lat, position.lon].map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS)));
  return sendRequest(api, (client, signal) => client.GET("/weather", { params: { query: { lat, lon } }, signal }));
}
