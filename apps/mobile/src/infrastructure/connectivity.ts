import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { getHealth } from "@staff-payroll/api/health";
import { Platform } from "react-native";

import type { ConnectivityPort } from "@/domain/server";

export function serverConnectivity(apiUrl: string): ConnectivityPort {
  configure({
    reachabilityUrl: apiUrl + getHealth.path,
    reachabilityMethod: "GET",
    reachabilityTest: ({ status }) => Promise.resolve(status < 500),
    reachabilityShortTimeout: 3000,
    // Android would answer for the internet, which says nothing of our server.
    useNativeReachability: false,
  });
  const recheck = (): void => void refresh();

  // In Chromium, netinfo listens only for a change of connection type.
  if (Platform.OS === "web")
    for (const event of ["online", "offline"]) window.addEventListener(event, recheck);

  return {
    recheck,
    watch: (listener) =>
      addEventListener(({ isInternetReachable }) => {
        if (typeof isInternetReachable === "boolean") listener(isInternetReachable);
      }),
  };
}
