import { type ReactNode, useRef, useState } from "react";
import { Animated, StyleSheet, type View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { corner, FLOATING_SHADOW } from "@/theme";

import { useScrollLock } from "./useScrollLock";

/** A finger that moves sooner than this scrolls the page. */
const HOLD_MS = 250;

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
  const [isUnderMouse, setIsUnderMouse] = useState(false);
  useScrollLock(view, isHeld);

  function hold(held: boolean): void {
    setIsHeld(held);
    onHold(held);
    offset.setValue({ x: 0, y: 0 });
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(isUnderMouse ? 0 : HOLD_MS)
    .onStart(() => hold(true))
    .onUpdate(({ translationX, translationY }) =>
      offset.setValue({ x: translationX, y: translationY }),
    )
    .onEnd(({ absoluteX, absoluteY }, isReleased) => {
      if (isReleased) onDrop(absoluteX, absoluteY);
      // A browser follows the release with a click, which must still find this held.
      setTimeout(() => hold(false));
    });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View
        ref={view}
        onPointerEnter={({ nativeEvent }) => setIsUnderMouse(nativeEvent.pointerType === "mouse")}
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
