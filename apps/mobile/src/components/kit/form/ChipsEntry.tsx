import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { Chips, type Choice } from "../Chips";
import { type EntryProps, Labelled } from "./Labelled";

type Value = string | number | boolean | null;

interface Props<Values extends FieldValues, Parsed> extends EntryProps<Values, Parsed> {
  choices: readonly Choice<Value>[];
  oneRow?: boolean;
  /** After a tap has changed the field. */
  onChanged?: () => void;
}

/** One choice, or several where the field holds an array, which keeps the order of `choices`. */
export function ChipsEntry<Values extends FieldValues, Parsed>({
  control,
  name,
  choices,
  oneRow,
  onChanged,
  ...label
}: Props<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const held: Value | Value[] = field.value;

  function choose(tapped: Value): void {
    if (tapped === held) return;
    const values = choices.map(({ value }) => value);
    field.onChange(
      Array.isArray(held)
        ? values.filter((value) => held.includes(value) !== (value === tapped))
        : tapped,
    );
    onChanged?.();
  }

  return (
    <Labelled {...label} error={fieldState.error?.message}>
      <Chips<Value>
        label={label.label}
        choices={choices}
        value={held}
        onChange={choose}
        oneRow={oneRow}
      />
    </Labelled>
  );
}
