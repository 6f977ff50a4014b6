import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { size, space } from "@/theme";

import { ShellSlotsContext } from "./shell-slots";

/** The gap between the floating tab bar and the bottom of the screen. */
export function useTabBarLift(): number {
  return Math.max(useSafeAreaInsets().bottom, space.gap);
}

/** How much of the screen's foot the home bar or the tab bar takes. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const lift = useTabBarLift();
  return use(ShellSlotsContext).tabActions ? lift + size.tabBar : bottom;
}
