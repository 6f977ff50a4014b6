import { router } from "expo-router";

/** A screen opened by a link or a reload has nothing behind it, so back leads to the start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
