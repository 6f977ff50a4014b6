import type { TextStyle } from "react-native";

import { typeface, type Weight } from "./typeface";

export const space = {
  xxs: 4,
  xs: 6,
  sm: 10,
  md: 14,
  lg: 18,
  xl: 24,
  /** A page's margin and a card's padding. */
  margin: 16,
  /** Between cards. */
  gap: 12,
} as const;

export const corner = {
  badge: 8,
  strip: 10,
  input: 12,
  button: 14,
  card: 16,
  large: 20,
  tabBar: 22,
} as const;

export const size = { touch: 48, control: 50, addButton: 52, tabBar: 68, column: 600 } as const;

export const FLOATING_SHADOW = "0 4px 14px rgba(11, 18, 32, 0.16)";

function font(fontSize: number, lineHeight: number, weight: Weight): TextStyle {
  return { fontSize, lineHeight, ...typeface(weight) };
}

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

export const textStyles = {
  headline: { ...font(26, 32, 700), ...TABULAR },
  title: font(22, 28, 700),
  figure: { ...font(19, 24, 700), ...TABULAR },
  section: font(17, 22, 600),
  heading: font(15, 20, 600),
  amount: { ...font(15, 20, 600), ...TABULAR },
  body: font(15, 21, 400),
  label: font(13, 18, 600),
  note: font(13, 18, 400),
  caption: font(12, 16, 400),
  badge: font(11, 14, 600),
  // Safari zooms the page when a field smaller than 16 takes focus.
  input: { fontSize: 16, ...typeface(400) },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
