import { useIsFocused } from "expo-router";
import { useEffect, useMemo } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { PositionTracker, type Whereabouts } from "@/application/position-tracker";
import type { LocationPort } from "@/domain/location";

/** Reads location only with consent, and only while this screen is the one in view. */
export function useWhereabouts(
  location: LocationPort,
  hasConsent: boolean,
): [Whereabouts, PositionTracker] {
  const tracker = useMemo(() => new PositionTracker(location), [location]);
  const isWanted = useIsFocused() && hasConsent;

  useEffect(() => {
    if (!isWanted) return;
    void tracker.start();
    // Coming back to the app is also when a change made in the system's settings shows.
    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") void tracker.start();
      if (state === "background") tracker.stop();
    });
    return () => {
      foreground.remove();
      tracker.stop();
    };
  }, [tracker, isWanted]);

  return [useStore(tracker.state), tracker];
}
