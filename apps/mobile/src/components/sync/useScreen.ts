import { useLocalSearchParams, useSegments } from "expo-router";

import type { Screen } from "@/domain/queued-write";

/** The screen in view, in the form that the router can open again. */
export function useScreen(): Screen {
  const params = useLocalSearchParams<Record<string, string>>();
  return { pathname: `/${useSegments().join("/")}`, params };
}

export function isShowing(current: Screen, { pathname, params }: Screen): boolean {
  return (
    current.pathname === pathname &&
    Object.entries(params).every(([name, value]) => current.params[name] === value)
  );
}
