import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { type Palette, PALETTES, type Scheme } from "./palette";

export const SchemeContext = createContext<Scheme>("light");

export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (palette: Palette) => Sheet,
): () => Sheet {
  const sheets = {
    light: StyleSheet.create(describe(PALETTES.light)),
    dark: StyleSheet.create(describe(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}
