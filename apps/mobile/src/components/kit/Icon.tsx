import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { View } from "react-native";

import { type ColourName, usePalette } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Decoration only: the words beside it, or its button's label, say what it means. */
export function Icon({ name, size = 20, colour = "brand" }: Props): ReactNode {
  const palette = usePalette();
  // The box holds its place while the icon font loads.
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: "center" }}>
      <Ionicons name={name} size={size} color={palette[colour]} />
    </View>
  );
}
