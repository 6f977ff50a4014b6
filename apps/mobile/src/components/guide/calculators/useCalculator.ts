import type { Endpoint, ReplyOf } from "@staff-payroll/api/endpoint";
import { useEffect } from "react";
import { type DefaultValues, type FieldValues, useWatch } from "react-hook-form";
import type { z } from "zod";

import { type SchemaForm, useSchemaForm } from "@/components/kit";
import { type Read, useRead } from "@/hooks/useRead";

type AnyCalculator = Omit<Endpoint, "params" | "query"> & { mode: "read"; body: z.ZodType };

export interface Calculation<Reply> {
  read: Read<Reply>;
  /** While it is not, the last answer is for other input and must not be shown. */
  isValid: boolean;
}

/** A form that is checked, and answered by the server, as it is typed. */
export function useCalculator<
  E extends Endpoint & { mode: "read" },
  Values extends FieldValues,
  Parsed,
>(
  calculator: E & { body: z.ZodType<Parsed, Values> },
  initial: NoInfer<DefaultValues<Values>>,
): Calculation<ReplyOf<E>> & { form: SchemaForm<Values, Parsed> } {
  const form = useSchemaForm({ schema: calculator.body, initial });
  const { control, trigger } = form;
  const values = useWatch({ control });
  // The whole form, since one field can make another wrong.
  useEffect(() => void trigger(), [values, trigger]);

  const { success, data: body } = calculator.body.safeParse(values);
  const endpoint: AnyCalculator = calculator;
  const read = useRead(endpoint, { body }, { enabled: success, keepPrevious: true });
  return { form, isValid: success, read: read as Read<ReplyOf<E>> };
}
