import { type Href, router } from "expo-router";

/** Goes back to the tabs rather than stack a second set of them. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
