import { type ReactNode, useState } from "react";
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { NATIVE_DRIVER, useReducedMotion } from "@/theme";

const SpringingPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<
  PressableProps,
  "style" | "children" | "onPress" | "onPressIn" | "onPressOut"
> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be pressed. It shrinks on a spring, or only dims where motion is reduced. */
export function Tappable({ role = "button", onPress, style, ...rest }: Props): ReactNode {
  const [depth] = useState(() => new Animated.Value(0));
  const towards = (pressed: number): Animated.AnimatedInterpolation<number> =>
    depth.interpolate({ inputRange: [0, 1], outputRange: [1, pressed] });
  const feedback = useReducedMotion()
    ? { opacity: towards(0.7) }
    : { transform: [{ scale: towards(0.97) }] };
  const springTo = (toValue: number) => (): void =>
    Animated.spring(depth, { toValue, speed: 40, bounciness: 4, ...NATIVE_DRIVER }).start();

  // Browsers press only a button with the space bar, though switches and chips are expected to.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== " " || rest.disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <SpringingPressable
      {...rest}
      {...(["switch", "checkbox", "radio", "tab"].includes(role) && { onKeyDown })}
      role={role}
      onPress={() => void onPress()}
      onPressIn={springTo(1)}
      onPressOut={springTo(0)}
      style={[style, feedback]}
    />
  );
}
