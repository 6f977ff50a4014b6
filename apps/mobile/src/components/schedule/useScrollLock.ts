import type { RefObject } from "react";
import type { View } from "react-native";

/** On a phone, a gesture that has begun already keeps the touch from the scroll view. */
export function useScrollLock(_view: RefObject<View | null>, _isLocked: boolean): void {}
