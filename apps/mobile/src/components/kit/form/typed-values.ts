import type { FieldValues, UseFormReturn } from "react-hook-form";

type AnyForm<Values extends FieldValues> = Pick<
  UseFormReturn<Values, unknown, unknown>,
  "getValues" | "reset" | "formState"
>;

export function areSameValues(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

/** The fields that no longer hold what the form was filled with. */
export function changedValues<Values extends FieldValues>(form: AnyForm<Values>): FieldValues {
  const filled: FieldValues = form.formState.defaultValues ?? {};
  return Object.fromEntries(
    Object.entries(form.getValues()).filter(([name, value]) => !areSameValues(value, filled[name])),
  );
}

/** Sets fields as unsaved input. */
export function layOver<Values extends FieldValues>(
  form: AnyForm<Values>,
  values: FieldValues,
): void {
  form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
}
