import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { corner, space, themedStyles, type Tone, usePalette } from "@/theme";

import { Tappable } from "./Tappable";

interface Props {
  children: ReactNode;
  variant?: "raised" | "inset" | "sunken";
  /** Gives the card a wash and a coloured border, for what needs attention. */
  tone?: Tone;
  onPress?: () => unknown;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ variant = "raised", tone, onPress, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const look = [
    styles.card,
    styles[variant],
    tone && { backgroundColor: palette.wash[tone], borderColor: palette[tone] },
    style,
  ];
  if (onPress) return <Tappable {...rest} onPress={onPress} style={look} />;
  return <View {...rest} role={rest["aria-label"] ? "group" : undefined} style={look} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: space.sm,
    padding: space.margin,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
  },
  raised: { backgroundColor: palette.card },
  inset: { backgroundColor: palette.inset },
  sunken: { backgroundColor: palette.sunken, borderRadius: corner.input, padding: space.md },
}));
