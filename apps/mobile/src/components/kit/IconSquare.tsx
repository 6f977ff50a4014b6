import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, usePalette } from "@/theme";

import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** On a wash the tint would vanish, so the square takes the card's colour. */
  onWash?: boolean;
}

export function IconSquare({ icon, tone = "brand", size = 28, onWash }: Props): ReactNode {
  const palette = usePalette();
  const backgroundColor = onWash ? palette.card : palette.wash[tone];
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size * 0.29, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} colour={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: "center", justifyContent: "center" } });
