import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { ToggleRow } from "../ToggleRow";
import type { EntryProps } from "./Labelled";

export function ToggleEntry<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
}: EntryProps<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ToggleRow
      label={label}
      hint={fieldState.error?.message ?? hint}
      value={field.value === true}
      onChange={field.onChange}
    />
  );
}
