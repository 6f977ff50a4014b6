import { type DayNumber, dayNumberOf, HOUR_MS, type Instant, seoulDayOf } from "../calendar";
import type { MarkKind } from "../vocabulary";
import { type PayInput, WEEK_OVERHANG_DAYS } from "./input";
import { workedTimeOf } from "./worked-time";

/** The notice that the contract promises before work is moved onto the weekly holiday. */
export const SWAP_NOTICE_HOURS = 24;

/** Everything recorded about one work date. */
export interface Entry {
  attended: boolean;
  missingClockOut: boolean;
  worked: number;
  night: number;
  endMinute: number;
  mark: MarkKind | null;
  published: boolean;
  shortNotice: boolean;
  shiftEndAt: Instant | null;
}

function blankEntry(): Entry {
  return {
    attended: false,
    missingClockOut: false,
    worked: 0,
    night: 0,
    endMinute: 0,
    mark: null,
    published: false,
    shortNotice: false,
    shiftEndAt: null,
  };
}

const NOTHING_RECORDED: Readonly<Entry> = blankEntry();

export type Timesheet = (day: DayNumber) => Readonly<Entry>;

/** Indexed by days since the first that can matter, which is much quicker than a map. */
type Entries = (Entry | undefined)[];

const DAYS_THAT_MATTER = 31 + 2 * WEEK_OVERHANG_DAYS;

/** What is recorded on any other day goes to an entry that nothing reads. */
function entryIn(entries: Entries, index: number): Entry {
  return index >= 0 && index < DAYS_THAT_MATTER ? (entries[index] ??= blankEntry()) : blankEntry();
}

export function readTimesheet(
  { records, marks = [], shifts = [] }: PayInput,
  monthStart: DayNumber,
): Timesheet {
  const entries = new Array<Entry | undefined>(DAYS_THAT_MATTER);
  const first = monthStart - WEEK_OVERHANG_DAYS;

  for (const record of records) {
    const entry = entryIn(
      entries,
      (record.workDate ? dayNumberOf(record.workDate) : seoulDayOf(record.inAt)) - first,
    );
    const { worked, night, endMinute } = workedTimeOf(record);
    entry.attended = true;
    entry.missingClockOut ||= typeof record.outAt !== "number" && !record.stillAtWork;
    entry.worked += worked;
    entry.night += night;
    if (worked > 0) entry.endMinute = Math.max(entry.endMinute, endMinute);
  }
  for (const { date, kind } of marks) entryIn(entries, dayNumberOf(date) - first).mark = kind;
  for (const { date, startAt = Infinity, endAt, publishedAt = 0 } of shifts) {
    const entry = entryIn(entries, dayNumberOf(date) - first);
    entry.published = true;
    entry.shortNotice ||= startAt - publishedAt < SWAP_NOTICE_HOURS * HOUR_MS;
    if (endAt !== undefined) entry.shiftEndAt = Math.max(entry.shiftEndAt ?? endAt, endAt);
  }
  return (day) => entries[day - first] ?? NOTHING_RECORDED;
}
