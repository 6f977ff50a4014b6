import { type ReactNode, useId, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { space } from "@/theme";

import { InputBox, type InputBoxProps } from "../InputBox";
import { Text } from "../Text";
import { type EntryProps, Labelled } from "./Labelled";

export interface TextEntryProps<Values extends FieldValues, Parsed>
  extends
    EntryProps<Values, Parsed>,
    Omit<InputBoxProps, "value" | "onChangeText" | "onBlur" | "ref"> {
  unit?: string;
  /** Rewrites the text on each edit. */
  mask?: (typed: string, before: string) => string;
  /** Turns the text into the form's value. What was typed stays on screen until focus leaves. */
  read?: (typed: string) => string;
  /** Writes a value that arrived as a number. */
  show?: (value: number) => string;
}

const asTyped = (typed: string): string => typed;

export function TextEntry<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  optional,
  unit,
  mask = asTyped,
  read = asTyped,
  show = String,
  ...input
}: TextEntryProps<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const noteId = useId();
  const [draft, setDraft] = useState<string>();
  const held = typeof value === "number" ? show(value) : String(value ?? "");
  const text = draft !== undefined && read(draft) === held ? draft : held;

  return (
    <Labelled label={label} hint={hint} optional={optional} error={error?.message} noteId={noteId}>
      <InputBox
        ref={ref}
        aria-label={label}
        aria-describedby={(error ?? hint) ? noteId : undefined}
        invalid={error !== undefined}
        trailing={
          unit && (
            <Text colour="muted" style={styles.unit}>
              {unit}
            </Text>
          )
        }
        {...input}
        value={text}
        onChangeText={(typed) => {
          const masked = mask(typed, text);
          setDraft(masked);
          onChange(optional && masked.trim() === "" ? null : read(masked));
        }}
        onBlur={() => {
          setDraft(undefined);
          onBlur();
        }}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({ unit: { paddingLeft: space.xs, paddingRight: space.md } });
