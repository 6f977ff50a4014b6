import { useEffect, useEffectEvent, useState } from "react";
import type { DefaultValues, FieldValues, UseFormReturn } from "react-hook-form";

import { areSameValues, changedValues, layOver } from "./typed-values";

export type Versioned = { version?: number | string } | undefined;

interface Filling<Values, Edited> {
  record: Edited;
  initial: DefaultValues<Values>;
}

/**
 * The version of a record that its form shows. A newer one takes over if it changes no field, or
 * once `mayRefill`: it then fills the fields that have not been typed in.
 */
export function useSeenRecord<Values extends FieldValues, Parsed, Edited extends Versioned>(
  form: UseFormReturn<Values, unknown, Parsed>,
  latest: Filling<Values, Edited>,
  mayRefill: boolean,
): Edited {
  const [seen, setSeen] = useState(latest);
  const isNewer = latest.record?.version !== seen.record?.version;
  if (isNewer && (mayRefill || areSameValues(latest.initial, seen.initial))) setSeen(latest);

  const refill = useEffectEvent((initial: DefaultValues<Values>) => {
    if (areSameValues(initial, form.formState.defaultValues)) return;
    const typed = changedValues(form);
    form.reset(initial);
    layOver(form, typed);
  });
  useEffect(() => refill(seen.initial), [seen.initial]);

  return isNewer ? seen.record : latest.record;
}
