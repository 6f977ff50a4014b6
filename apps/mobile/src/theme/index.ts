export { corner, FLOATING_SHADOW, size, space, textStyles, type TextVariant } from "./measures";
export { NATIVE_DRIVER, useReducedMotion } from "./motion";
export { type ColourName, PALETTES, type Tone } from "./palette";
export { SchemeContext, themedStyles, usePalette } from "./scheme";
export { typeface, useTypeface } from "./typeface";
