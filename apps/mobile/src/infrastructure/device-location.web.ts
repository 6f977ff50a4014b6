import type { Fix, LocationPermission, LocationPort } from "@/domain/location";
import { PATIENCE_MS } from "@/domain/server";

const POLL_MS = 1000;

async function locate(): Promise<GeolocationPosition | GeolocationPositionError> {
  // Asked in the same task as its last answer, Chromium waits for the device to move.
  await new Promise((resolve) => setTimeout(resolve));
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, {
      enableHighAccuracy: true,
      maximumAge: 0,
      timeout: PATIENCE_MS,
    }),
  );
}

async function permission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" ? "undetermined" : state;
}

async function currentFix(): Promise<Fix | null> {
  const found = await locate();
  if (!("coords" in found)) return null;
  const { latitude: lat, longitude: lng, accuracy } = found.coords;
  // With `maximumAge: 0` the fix is current, though its timestamp is when the device last moved.
  return { lat, lng, accuracy, takenAt: Date.now(), mocked: false };
}

export const deviceLocation: LocationPort = {
  permission,
  currentFix,
  openSettings: null,

  async requestPermission() {
    const found = await locate();
    return "coords" in found || found.code !== found.PERMISSION_DENIED ? "granted" : "denied";
  },

  /** A browser's own watch falls silent while the device stands still. */
  watch(onFix, onUnavailable) {
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function poll(): Promise<void> {
      const fix = await currentFix();
      if (isStopped) return;
      timer = setTimeout(() => void poll(), POLL_MS);
      if (fix) onFix(fix);
      else onUnavailable?.();
    }
    void poll();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  },
};
