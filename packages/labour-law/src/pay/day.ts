import {
  dateOfDay,
  type DayNumber,
  type IsoDate,
  MINUTES_A_DAY,
  seoulDayOf,
  weekdayIndexOf,
} from "../calendar";
import { FigureMissingError, LABOUR_DAY, LIMITS, minimumWageIn } from "../figures";
import { spanOn } from "../terms";
import type { MarkKind } from "../vocabulary";
import type { Contract } from "./contract";
import type { Period } from "./period";
import type { Entry } from "./timesheet";

interface LegalLimits {
  day: number;
  week: number;
}

const ADULT_LIMITS: LegalLimits = { day: LIMITS.day.value, week: LIMITS.week.value };
const MINOR_LIMITS: LegalLimits = { day: LIMITS.minorDay.value, week: LIMITS.minorWeek.value };

/** One day under a contract. */
export interface Day {
  date: IsoDate;
  /** In the month being priced. A week's other days only bear on the ones that are. */
  inMonth: boolean;
  /** In the month, and not after today. */
  counted: boolean;
  /** Its planned hours are over. */
  past: boolean;
  fivePlus: boolean;
  limits: LegalLimits;
  contract: Contract;
  /** 0 unless it is a contract day. */
  contractMinutes: number;
  weeklyHoliday: boolean;
  paidHoliday: boolean;
  labourDay: boolean;
  entry: Readonly<Entry>;
  published: boolean;
  /** The hourly rate of the day's work. */
  workRate: number;
  /** Why contract time went unworked. This and `swappedIn` are set by `explainDaysOff`. */
  off: MarkKind | "unexplained" | null;
  swappedIn: boolean;
}

export function readDay(period: Period, contract: Contract, number: DayNumber): Day {
  const date = dateOfDay(number);
  const weekday = weekdayIndexOf(number);
  const entry = period.entryOn(number);
  const inMonth = period.firstDay <= number && number <= period.lastDay;
  const { before, during, after } = period.fivePlus;
  const fivePlus = inMonth ? during : number < period.firstDay ? before : after;
  const weeklyHoliday = weekday === contract.weeklyHoliday;

  const publicHolidaysPaid = fivePlus && contract.fifteenHours;
  if (publicHolidaysPaid && inMonth && !period.figures.holidayYears.has(period.year)) {
    throw new FigureMissingError("holidays", period.year);
  }
  const holiday = period.figures.holidays.has(date);
  const labourDay = holiday && date.endsWith(LABOUR_DAY.value);

  return {
    date,
    inMonth,
    counted: inMonth && number <= period.countedThrough,
    past: isPast(period, contract, number, entry),
    fivePlus,
    limits: number < period.adultFrom ? MINOR_LIMITS : ADULT_LIMITS,
    contract,
    contractMinutes: contract.dayMinutes[weekday] ?? 0,
    weeklyHoliday,
    paidHoliday: labourDay || (holiday && publicHolidaysPaid),
    labourDay,
    entry,
    published: entry.published && !(weeklyHoliday && entry.shortNotice),
    workRate: inMonth ? workRateOf(period, contract, entry) : contract.rate,
    off: null,
    swappedIn: false,
  };
}

function isPast({ now }: Period, contract: Contract, day: DayNumber, entry: Entry): boolean {
  // Planned hours end by the close of the next day at the latest.
  if (day + 1 < seoulDayOf(now)) return true;
  const hours = contract.days[weekdayIndexOf(day)];
  return !hours || (entry.shiftEndAt ?? spanOn(dateOfDay(day), hours).endAt) <= now;
}

/** Work that runs past midnight into a new year takes that year's minimum for the whole work date. */
function workRateOf(period: Period, contract: Contract, entry: Entry): number {
  const intoNextMonth = entry.endMinute > (period.lastDay + 1) * MINUTES_A_DAY;
  if (!intoNextMonth || !dateOfDay(period.lastDay).endsWith("12-31")) return contract.rate;
  return Math.max(contract.rate, minimumWageIn(period.figures, period.year + 1));
}
