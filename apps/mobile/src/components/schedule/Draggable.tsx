import { type ReactNode, useRef, useState } from "react";
import { Animated, StyleSheet, type View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGesture,
  PointerType,
} from "react-native-gesture-handler";

import { corner, FLOATING_SHADOW } from "@/theme";

import { useScrollLock } from "./useScrollLock";

/** A finger that moves sooner than this scrolls the page. */
const HOLD_MS = 250;
const IS_BROWSER = process.env.EXPO_OS === "web";

type PointerKind = "finger" | "mouse";

/** On a phone, a pan that did not wait would take every swipe from the page. */
function kindOf(pointer: PointerType): PointerKind {
  return IS_BROWSER && pointer === PointerType.MOUSE ? "mouse" : "finger";
}

export interface DragHandlers {
  onHold: (isHeld: boolean) => void;
  onDrop: (windowX: number, windowY: number) => void;
}

interface Props extends DragHandlers {
  children: (isHeld: boolean) => ReactNode;
}

/** Follows a finger that has rested on it, or a mouse at once. */
export function Draggable({ onHold, onDrop, children }: Props): ReactNode {
  const view = useRef<View>(null);
  const [offset] = useState(() => new Animated.ValueXY());
  const [isHeld, setIsHeld] = useState(false);
  useScrollLock(view, isHeld);

  function hold(held: boolean): void {
    setIsHeld(held);
    onHold(held);
    offset.setValue({ x: 0, y: 0 });
  }

  function panOf(kind: PointerKind): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(({ pointerType }) => {
        if (kindOf(pointerType) === kind) hold(true);
      })
      .onUpdate(({ pointerType, translationX, translationY }) => {
        if (kindOf(pointerType) === kind) offset.setValue({ x: translationX, y: translationY });
      })
      .onEnd(({ pointerType, absoluteX, absoluteY }, isReleased) => {
        if (kindOf(pointerType) !== kind) return;
        if (isReleased) onDrop(absoluteX, absoluteY);
        // A browser follows the release with a click, which must still find this held.
        setTimeout(() => hold(false));
      });
  }

  const drag = Gesture.Simultaneous(
    panOf("finger").activateAfterLongPress(HOLD_MS),
    panOf("mouse").enabled(IS_BROWSER),
  );

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View
        ref={view}
        style={[{ transform: offset.getTranslateTransform() }, styles.slot, isHeld && styles.held]}
      >
        {children(isHeld)}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, borderRadius: corner.badge },
  held: { boxShadow: FLOATING_SHADOW },
});
