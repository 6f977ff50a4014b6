import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { corner, space, type Tone, usePalette } from "@/theme";

import { Text } from "./Text";

interface Props {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = "neutral" }: Props): ReactNode {
  const palette = usePalette();
  // The outer row stops a column from stretching the wash, and lets a row centre it.
  return (
    <View style={styles.place}>
      <View style={[styles.badge, { backgroundColor: palette.wash[tone] }]}>
        <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
        <Text variant="badge" style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: "row", maxWidth: "100%" },
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: corner.badge,
  },
  dot: { width: 7, height: 7, borderRadius: 4 },
  label: { flexShrink: 1 },
});
