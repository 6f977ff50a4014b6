import { zodResolver } from "@hookform/resolvers/zod";
import { problemsIn } from "@staff-payroll/api/problems";
import { type FieldValues, get, type Resolver, set } from "react-hook-form";
import type { z } from "zod";

import { currentLanguage } from "@/i18n";

/** An optional field holds null when blank. Where the schema takes no null, it is left out. */
function withoutRefusedNulls<Values extends FieldValues>(
  schema: z.ZodType,
  values: Values,
): Values {
  const copy = structuredClone(values);
  for (const { path } of schema.safeParse(values).error?.issues ?? []) {
    if (get(values, path.join(".")) === null) set(copy, path.join("."), undefined);
  }
  return copy;
}

export function schemaResolver<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
): Resolver<Values, unknown, Parsed> {
  return (values, context, options) => {
    const resolve = zodResolver(schema, { error: problemsIn(currentLanguage()) });
    return resolve(withoutRefusedNulls(schema, values), context, options);
  };
}
