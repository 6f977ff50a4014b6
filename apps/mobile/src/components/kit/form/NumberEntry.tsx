import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { TextEntry, type TextEntryProps } from "./TextEntry";

export interface NumberEntryProps<Values extends FieldValues, Parsed> extends TextEntryProps<
  Values,
  Parsed
> {
  /** Which keys the keypad needs: digits, a point as well, or a minus sign as well. */
  keys?: keyof typeof KEYPADS;
}

const KEYPADS = {
  whole: "number-pad",
  decimal: "decimal-pad",
  signed: "numbers-and-punctuation",
} as const;

/** Holds the typed text; the schema's `wholeNumber` or `decimal` reads it. */
export function NumberEntry<Values extends FieldValues, Parsed>({
  keys = "whole",
  ...entry
}: NumberEntryProps<Values, Parsed>): ReactNode {
  return (
    <TextEntry keyboardType={KEYPADS[keys]} autoCorrect={false} autoComplete="off" {...entry} />
  );
}
