import { type ReactNode, useEffect, useState } from "react";
import { Animated, type ViewProps } from "react-native";

import { NATIVE_DRIVER, useReducedMotion } from "@/theme";

/** Fades and rises into place when it mounts. */
export function Rise({ style, ...rest }: ViewProps): ReactNode {
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isStill ? 1 : 0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: 180, ...NATIVE_DRIVER }).start();
  }, [opacity]);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [16, 0] });
  return <Animated.View {...rest} style={[style, { opacity, transform: [{ translateY }] }]} />;
}
