import type { Weather } from "@staff-payroll/api/weather";
import { z } from "zod";

export type WeatherSource = (place: {
  lat: number;
  lng: number;
}) => Promise<Omit<Weather, "fetchedAt">>;

const TIMEOUT_MS = 3000;
const HIGHEST_WMO_CODE = 99;

const forecast = z.object({
  current: z.object({
    temperature_2m: z.number(),
    weather_code: z.int().min(0).max(HIGHEST_WMO_CODE),
  }),
});

/** The address keeps its own query, which is where a paid plan's key goes. */
export function openMeteo(address: string, timeoutMs = TIMEOUT_MS): WeatherSource {
  return async ({ lat, lng }) => {
    const url = new URL(address);
    // About a kilometre, which is all that weather needs.
    url.searchParams.set("latitude", lat.toFixed(2));
    url.searchParams.set("longitude", lng.toFixed(2));
    url.searchParams.set("current", "temperature_2m,weather_code");
    const response = await fetch(url, {
      redirect: "error",
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`WEATHER_URL answered ${response.status}.`);
    }
    const { current } = forecast.parse(await response.json());
    return { tempC: current.temperature_2m, code: current.weather_code };
  };
}
