import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { Chips, type Choice } from "../Chips";
import { type EntryProps, Labelled } from "./Labelled";

type Value = string | number | boolean | null;

interface Props<Values extends FieldValues, Parsed> extends EntryProps<Values, Parsed> {
  choices: readonly Choice<Value>[];
}

/** One choice, or several where the field holds an array, which keeps the order of `choices`. */
export function ChipsEntry<Values extends FieldValues, Parsed>({
  control,
  name,
  choices,
  ...label
}: Props<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const held: Value | Value[] = field.value;

  function choose(tapped: Value): void {
    if (!Array.isArray(held)) return field.onChange(tapped);
    const values = choices.map(({ value }) => value);
    field.onChange(values.filter((value) => held.includes(value) !== (value === tapped)));
  }

  return (
    <Labelled {...label} error={fieldState.error?.message}>
      <Chips<Value> label={label.label} choices={choices} value={held} onChange={choose} />
    </Labelled>
  );
}
