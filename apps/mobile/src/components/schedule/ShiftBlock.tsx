import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Icon, Tappable, Text } from "@/components/kit";
import { corner, size, usePalette } from "@/theme";

import type { ShownShift } from "./useShiftEdits";

/** A swipe that starts sooner than this scrolls the page. */
const HOLD_MS = 250;

interface Props {
  shift: ShownShift;
  /** Whose it is and when, for screen readers. */
  place: string;
  onPress: () => void;
  onHold: (isHeld: boolean) => void;
  onDrop: (windowX: number, windowY: number) => void;
}

export function ShiftBlock({ shift, place, onPress, onHold, onDrop }: Props): ReactNode {
  const { t } = useTranslation();
  const { start, end, standing } = shift;
  const tone = standing === "published" ? "brand" : "amber";
  const backgroundColor = usePalette().wash[tone];
  const [offset] = useState(() => new Animated.ValueXY());
  const [isHeld, setIsHeld] = useState(false);

  function hold(held: boolean): void {
    setIsHeld(held);
    onHold(held);
    offset.setValue({ x: 0, y: 0 });
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart(() => hold(true))
    .onUpdate(({ translationX, translationY }) =>
      offset.setValue({ x: translationX, y: translationY }),
    )
    .onEnd(({ absoluteX, absoluteY }, isReleased) => {
      if (isReleased) onDrop(absoluteX, absoluteY);
      // A browser follows the release with a click, which must still find the block disabled.
      setTimeout(() => hold(false));
    });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={[{ transform: offset.getTranslateTransform() }, isHeld && styles.held]}>
        <Tappable
          aria-label={`${place}, ${start}–${end}, ${t(`schedule.${standing}`)}`}
          onPress={onPress}
          disabled={isHeld}
          style={[styles.block, { backgroundColor }]}
        >
          {[start, end].map((time, line) => (
            <Text key={line} variant="badge" colour={tone} maxFontSizeMultiplier={1.2}>
              {time}
            </Text>
          ))}
          {standing !== "published" && (
            <Icon
              name={standing === "waiting" ? "cloud-upload-outline" : "pencil"}
              size={11}
              colour={tone}
            />
          )}
        </Tappable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  block: {
    minHeight: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.badge,
  },
  held: { opacity: 0.8 },
});
