import type { RecordedTimes } from "@staff-payroll/api/attendance";
import { clockTime, isoDate } from "@staff-payroll/api/fields";
import { saying } from "@staff-payroll/api/problems";
import { problemWithTimes } from "@staff-payroll/api/record-rules";
import { breakMinutes } from "@staff-payroll/api/terms";
import {
  type Instant,
  type IsoDate,
  isoOf,
  seoulDateOf,
  seoulTimeOf,
} from "@staff-payroll/labour-law/calendar";
import { spanOn } from "@staff-payroll/labour-law/terms";
import { z } from "zod";

/** A record as people say it: one date and clock times. A time before the start is the next day's. */
const typedTimes = z.object({
  date: isoDate,
  start: clockTime,
  end: clockTime.nullish(),
  breakMin: breakMinutes.nullish(),
  breakStart: clockTime.nullish(),
});

export type TimesInput = z.input<typeof typedTimes> & { reason: string };

/** What is sent. A break left out is the server's to work out. */
export interface EnteredTimes {
  inAt: string;
  outAt: string | null;
  breakMin?: number;
  breakAt?: string | null;
}

/** The form's field for each field of a request. */
export const FORM_FIELD_OF: Readonly<Record<string, keyof TimesInput>> = {
  inAt: "start",
  reqIn: "start",
  outAt: "end",
  reqOut: "end",
  breakMin: "breakMin",
  breakAt: "breakStart",
};

/** Whole minutes only, so a record is paid for exactly the times that the form showed. */
function enteredTimes(typed: z.output<typeof typedTimes>): EnteredTimes {
  const { date, start, end, breakMin, breakStart } = typed;
  const span = spanOn(date, { start, end: end ?? start, breakMin: 0, breakStart });
  if (!end) return { inAt: isoOf(span.startAt), outAt: null };
  const ends = { inAt: isoOf(span.startAt), outAt: isoOf(span.endAt) };
  if (typeof breakMin !== "number") return ends;
  return { ...ends, breakMin, breakAt: breakMin > 0 && span.breakAt ? isoOf(span.breakAt) : null };
}

/** What has been typed so far, if it can be read. */
export function readTypedTimes(typed: unknown): EnteredTimes | undefined {
  return typedTimes.transform(enteredTimes).safeParse(typed).data;
}

interface TimesRules {
  reason: z.ZodString;
  needsEnd: boolean;
  now: Instant;
}

export function timesForm({
  reason,
  needsEnd,
  now,
}: TimesRules): z.ZodType<EnteredTimes & { reason: string }, TimesInput> {
  const end = needsEnd ? typedTimes.shape.end.pipe(clockTime) : typedTimes.shape.end;
  return typedTimes
    .extend({ end, reason })
    .superRefine((typed, context) => {
      const { inAt, outAt, breakMin = 0, breakAt } = enteredTimes(typed);
      const read = (time?: string | null): Instant | null => (time ? Date.parse(time) : null);
      const times = {
        inAt: Date.parse(inAt),
        outAt: read(outAt),
        breakMin,
        breakAt: read(breakAt),
      };
      const problem = problemWithTimes(times, now);
      if (!problem) return;
      const { params } = saying(problem.text);
      context.addIssue({ code: "custom", params, path: [FORM_FIELD_OF[problem.field] ?? "date"] });
    })
    .transform((typed) => ({ ...enteredTimes(typed), reason: typed.reason }));
}

export function blankTimes(date: IsoDate, start = ""): TimesInput {
  return { date, start, end: null, breakMin: null, breakStart: null, reason: "" };
}

export function typedTimesOf({ inAt, outAt, breakMin, breakAt }: RecordedTimes): TimesInput {
  const timeOf = (time: string): string => seoulTimeOf(Date.parse(time));
  const opened = blankTimes(seoulDateOf(Date.parse(inAt)), timeOf(inAt));
  // A record that ended in the minute it began would otherwise read as 24 hours.
  if (outAt === null || outAt.slice(0, 16) === inAt.slice(0, 16)) return opened;
  return {
    ...opened,
    end: timeOf(outAt),
    breakMin: String(breakMin),
    breakStart: breakAt && timeOf(breakAt),
  };
}
