import { AccessibilityInfo, Platform } from "react-native";
import { create } from "zustand";

export const NATIVE_DRIVER = { useNativeDriver: Platform.OS !== "web" };

export const useReducedMotion = create(() => false);

void AccessibilityInfo.isReduceMotionEnabled().then(useReducedMotion.setState);
AccessibilityInfo.addEventListener("reduceMotionChanged", useReducedMotion.setState);
