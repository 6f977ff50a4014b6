import { openSettings } from "expo-linking";
import * as Location from "expo-location";

import type { Fix, LocationPermission, LocationPort } from "@/domain/location";
import { PATIENCE_MS } from "@/domain/server";

const OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 2000, distanceInterval: 0 };

function permissionOf(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return "granted";
  return response.canAskAgain ? "undetermined" : "denied";
}

function fixOf({ coords, timestamp, mocked = false }: Location.LocationObject): Fix {
  const { latitude: lat, longitude: lng, accuracy } = coords;
  return { lat, lng, accuracy, takenAt: timestamp, mocked };
}

export const deviceLocation: LocationPort = {
  permission: async () => permissionOf(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => permissionOf(await Location.requestForegroundPermissionsAsync()),
  openSettings,

  currentFix: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), PATIENCE_MS);
      void Location.getCurrentPositionAsync(OPTIONS)
        .then(fixOf, () => null)
        .then(resolve)
        .finally(() => clearTimeout(timer));
    }),

  watch(onFix, onUnavailable) {
    let isStopped = false;
    const fail = (): undefined => void (isStopped || onUnavailable?.());
    const watching = Location.watchPositionAsync(
      OPTIONS,
      (position) => isStopped || onFix(fixOf(position)),
      fail,
    ).catch(fail);
    return () => {
      isStopped = true;
      void watching.then((subscription) => subscription?.remove());
    };
  },
};
