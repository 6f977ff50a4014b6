import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import type { WriteOutcome } from "@/application/write-queue";
import {
  CalculatedValue,
  Columns,
  DateEntry,
  FormPage,
  goBack,
  NumberEntry,
  Section,
  TextEntry,
  TimeEntry,
  useSchemaForm,
} from "@/components/kit";
import type { BasedOn } from "@/domain/queued-write";
import { workedMinutesOf } from "@/domain/record-times";
import { useFormat } from "@/hooks/useFormat";
import { useServerNow } from "@/hooks/useServerNow";
import {
  type EnteredTimes,
  FORM_FIELD_OF,
  readTypedTimes,
  timesForm,
  type TimesInput,
} from "@/schemas/times-form";

import { useTimesText } from "./useTimesText";

interface Props {
  title: string;
  subtitle?: string;
  action: string;
  initial: TimesInput;
  /** The record that is saved over, as last read. */
  record?: BasedOn;
  /** Without it, the clock-out may stay blank for someone who is still at work. */
  needsEnd: boolean;
  reason: { schema: z.ZodString; hint: string };
  save: (entered: EnteredTimes & { reason: string }, seen?: BasedOn) => Promise<WriteOutcome>;
}

/** The server names instants; the form has a date and clock times. */
function atFormFields(outcome: WriteOutcome): WriteOutcome {
  if (outcome.status !== "refused" || !outcome.error.fields) return outcome;
  const fields = outcome.error.fields.map(({ field, message }) => ({
    field: FORM_FIELD_OF[field] ?? field,
    message,
  }));
  return { ...outcome, error: { ...outcome.error, fields } };
}

function WorkedPreview({ typed }: { typed: unknown }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { range } = useTimesText();
  const times = readTypedTimes(typed);
  const worked = times && workedMinutesOf({ breakMin: 0, breakAt: null, ...times });
  if (!times || typeof worked !== "number") return null;
  return (
    <CalculatedValue
      label={t(times.breakMin === undefined ? "attendance.form.beforeBreak" : "attendance.worked")}
      value={format.duration(worked)}
      note={`${format.day(times.inAt)} ${range(times)}`}
    />
  );
}

/** The one form for a record's times, whether the owner enters them or an employee asks. */
export function TimesForm({ initial, record, needsEnd, reason, save, ...page }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const form = useSchemaForm({
    schema: timesForm({ reason: reason.schema, needsEnd, now }),
    initial,
    record,
    save: async (entered, seen) => atFormFields(await save(entered, seen)),
    onSaved: goBack,
  });
  const { control } = form;
  const typed = useWatch({ control });

  return (
    <FormPage {...page} form={form}>
      <Section
        title={t("attendance.form.hours")}
        hint={t(needsEnd ? "attendance.form.overnight" : "attendance.form.stillAtWork")}
      >
        <DateEntry control={control} name="date" label={t("attendance.form.date")} />
        <Columns>
          <TimeEntry control={control} name="start" label={t("attendance.form.start")} />
          <TimeEntry
            control={control}
            name="end"
            label={t("attendance.form.end")}
            optional={!needsEnd}
          />
        </Columns>
        {(needsEnd || typed.end) && (
          <Columns>
            <NumberEntry
              control={control}
              name="breakMin"
              label={t("attendance.form.breakMin")}
              hint={t("attendance.form.breakHint")}
              unit={t("common.units.minutes")}
              optional
            />
            {Number(typed.breakMin) !== 0 && (
              <TimeEntry
                control={control}
                name="breakStart"
                label={t("attendance.form.breakStart")}
                optional
              />
            )}
          </Columns>
        )}
        <WorkedPreview typed={typed} />
      </Section>
      <TextEntry
        control={control}
        name="reason"
        label={t("attendance.reason")}
        hint={reason.hint}
        multiline
      />
    </FormPage>
  );
}
