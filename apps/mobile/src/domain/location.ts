import type { Unsubscribe } from "./server";

/** `denied` can be changed only in the system's settings; `undetermined` can still be asked. */
export type LocationPermission = "granted" | "undetermined" | "denied";

export interface Fix {
  lat: number;
  lng: number;
  /** In metres; null when the device does not say. */
  accuracy: number | null;
  /** On the device's own clock, so compare it only through `fixAgeMs`. */
  takenAt: number;
  /** Only Android can tell. */
  mocked: boolean;
}

export function fixAgeMs({ takenAt }: Fix): number {
  return Math.max(0, Math.round(Date.now() - takenAt));
}

export interface LocationPort {
  permission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Null in a browser, which has no settings that a page can open. */
  openSettings: (() => Promise<void>) | null;
  /** One fresh fix; null without permission, with location off, or after 15 s of waiting. */
  currentFix(): Promise<Fix | null>;
  /** A fresh fix every few seconds, also when the device stands still. */
  watch(onFix: (fix: Fix) => void, onUnavailable?: () => void): Unsubscribe;
}
