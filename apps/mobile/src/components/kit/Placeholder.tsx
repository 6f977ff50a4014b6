import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Animated, View } from "react-native";

import { corner, NATIVE_DRIVER, space, themedStyles, usePalette, useReducedMotion } from "@/theme";

import { Card } from "./Card";

/** Pulsing cards in the place of what is loading. */
export function Placeholder({ cards = 3 }: { cards?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { muted } = usePalette();
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isStill) return;
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, ...NATIVE_DRIVER });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isStill, opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.cards, { opacity }]}
    >
      {Array.from({ length: cards }, (_, place) => (
        <Card key={place}>
          <View style={[styles.bar, styles.short]} />
          <View style={styles.bar} />
          {place === 0 && <ActivityIndicator aria-hidden color={muted} style={styles.spinner} />}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  cards: { gap: space.gap },
  bar: { height: 16, borderRadius: corner.badge, backgroundColor: palette.wash.neutral },
  spinner: { position: "absolute", top: space.md, right: space.margin },
  short: { width: "45%" },
}));
