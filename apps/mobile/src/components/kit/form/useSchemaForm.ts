import type { ErrorReply } from "@staff-payroll/api/problems";
import { useEffect, useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { schemaResolver } from "./schema-resolver";

type Problem = Pick<ErrorReply, "message" | "fields" | "topic">;
type Refused = { status: "refused"; error: Problem };
type Outcome = Refused | { status: "done" | "queued" };

interface Options<Values, Parsed, Result> {
  schema: z.ZodType<Parsed, Values>;
  /** Read once, so mount the form after its record has loaded. */
  initial: NoInfer<DefaultValues<Values>>;
  /** Usually a `useWrite`'s `send`. Resolve with nothing if the person backed out. */
  save?: (values: Parsed) => Promise<Result | undefined>;
  /** After a write that was done or queued. Leaving the screen from here asks no question. */
  onSaved?: (outcome: Exclude<Result, Refused>) => unknown;
}

/** What a form's page or sheet needs of it. */
export interface Submittable {
  submit: () => Promise<void>;
  isSaving: boolean;
  isDirty: boolean;
  /** `isDirty`, but already false while `onSaved` runs. */
  hasUnsavedInput: () => boolean;
  /** Why the last attempt failed, to show above the main button. */
  problem: Problem | undefined;
}

export type SchemaForm<Values extends FieldValues, Parsed = Values> = UseFormReturn<
  Values,
  unknown,
  Parsed
> &
  Submittable;

/** The first error that belongs to no field on the screen, and so would otherwise go unseen. */
function homelessMessage(errors: unknown): string | undefined {
  if (typeof errors !== "object" || errors === null) return undefined;
  const { message, ref } = errors as FieldError;
  if (typeof message === "string") return ref ? undefined : message;
  return Object.values(errors).map(homelessMessage).find(Boolean);
}

/** A form checked by the same schema as the server, which shows the server's refusals too. */
export function useSchemaForm<
  Values extends FieldValues,
  Parsed,
  Result extends Outcome = Outcome,
>({ schema, initial, save, onSaved }: Options<Values, Parsed, Result>): SchemaForm<Values, Parsed> {
  const { t } = useTranslation();
  const form = useForm<Values, unknown, Parsed>({
    resolver: schemaResolver(schema),
    defaultValues: initial,
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const [refusal, setRefusal] = useState<Problem>();
  const isSaved = useRef(false);
  const isInFlight = useRef(false);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          if (name === undefined) return;
          isSaved.current = false;
          setRefusal(undefined);
        },
      }),
    [subscribe],
  );

  async function send(values: Parsed): Promise<void> {
    const outcome: Outcome | undefined = await save?.(values);
    if (outcome?.status === "refused") {
      setRefusal(outcome.error);
      outcome.error.fields?.forEach(({ field, message }, place) =>
        form.setError(field as FieldPath<Values>, { message }, { shouldFocus: place === 0 }),
      );
    } else if (outcome) {
      form.reset(form.getValues());
      isSaved.current = true;
      await onSaved?.(outcome as Exclude<Result, Refused>);
    }
  }

  async function submit(): Promise<void> {
    // A double tap, or Enter held down, lands before the button has turned busy.
    if (isInFlight.current) return;
    isInFlight.current = true;
    setRefusal(undefined);
    await form
      .handleSubmit(send)()
      .finally(() => (isInFlight.current = false));
  }

  const invalid = Object.keys(errors).length > 0 && {
    message: homelessMessage(errors) ?? t("common.form.checkFields"),
  };
  return {
    ...form,
    submit,
    isSaving: isSubmitting,
    isDirty,
    hasUnsavedInput: () => isDirty && !isSaved.current,
    problem: refusal ?? (invalid || undefined),
  };
}
