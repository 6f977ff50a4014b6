// What a record's times must satisfy, whoever enters them. Forms and the server both check these.
import { DAY_MS, type Instant, MINUTE_MS } from "@staff-payroll/labour-law/calendar";
import type { Localized } from "@staff-payroll/labour-law/language";

import { breakLiesInside, RECORD_PROBLEMS, type RecordTimes } from "./pay";

interface TimesProblem {
  field: keyof RecordTimes;
  text: Localized;
}

type Rule = (times: RecordTimes, now: Instant) => TimesProblem | false;

const IN_THE_FUTURE: Localized = {
  ko: "아직 오지 않은 시각은 기록할 수 없어요.",
  en: "A time in the future cannot be recorded.",
};

const BREAK_TOO_LONG: Localized = {
  ko: "휴게시간이 출근부터 퇴근까지보다 길어요.",
  en: "The break is longer than the record.",
};

const lengthOf = ({ inAt, outAt }: RecordTimes): number => (outAt ?? inAt) - inAt;

const startsInFuture: Rule = ({ inAt }, now) =>
  inAt > now && { field: "inAt", text: IN_THE_FUTURE };

const outNotAfterIn: Rule = ({ inAt, outAt }) =>
  (outAt ?? Infinity) <= inAt && { field: "outAt", text: RECORD_PROBLEMS.outNotAfterIn };

const tooLong: Rule = (times) =>
  lengthOf(times) > DAY_MS && { field: "outAt", text: RECORD_PROBLEMS.tooLong };

const endsInFuture: Rule = ({ outAt }, now) =>
  (outAt ?? now) > now && { field: "outAt", text: IN_THE_FUTURE };

const breakTooLong: Rule = (times) =>
  times.breakMin * MINUTE_MS > lengthOf(times) && { field: "breakMin", text: BREAK_TOO_LONG };

const breakOutside: Rule = (times) =>
  !breakLiesInside(times) && { field: "breakAt", text: RECORD_PROBLEMS.breakOutside };

const RULES = [startsInFuture, outNotAfterIn, tooLong, endsInFuture, breakTooLong, breakOutside];

export function problemWithTimes(times: RecordTimes, now: Instant): TimesProblem | undefined {
  return RULES.map((rule) => rule(times, now)).find((problem) => problem !== false);
}
