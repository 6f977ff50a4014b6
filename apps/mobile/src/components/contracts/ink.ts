import { PALETTES } from "@/theme";

export interface SignaturePadProps {
  /** Given the whole drawing as a PNG data URL, after each stroke. */
  onDrawn: (signature: string) => void;
}

/** Dark ink on white in either scheme, as the document prints it. */
export const INK = PALETTES.light.ink;
export const PAPER = PALETTES.light.card;
