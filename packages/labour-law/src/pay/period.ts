import {
  type DayNumber,
  dayNumberOf,
  firstDayOf,
  type Instant,
  type IsoDate,
  lastDayOf,
  plusMonths,
  plusYears,
  seoulDayOf,
  yearOf,
} from "../calendar";
import { AGES, minimumWageIn, type YearlyFigures } from "../figures";
import { bandIn } from "./band";
import { type Contract, readContract } from "./contract";
import type { PayInput } from "./input";
import { readTimesheet, type Timesheet } from "./timesheet";

/** One employee's month, read once from the input for every rule to share. */
export interface Period {
  year: number;
  firstDay: DayNumber;
  lastDay: DayNumber;
  /** Pay counts through this day: today in a month in progress, else the month's last. */
  countedThrough: DayNumber;
  /** Planned hours that end after this are still to come. */
  now: Instant;
  toDate: boolean;
  /** The month or the employment is over, or is priced as if it were. */
  over: boolean;
  figures: YearlyFigures;
  minimumWage: number;
  adultFrom: DayNumber;
  contracts: Contract[];
  entryOn: Timesheet;
  /** The band of the month, and of the months on either side. */
  fivePlus: Record<"before" | "during" | "after", boolean>;
}

export function eighteenthBirthday(birthDate: IsoDate): IsoDate {
  return plusYears(birthDate, AGES.adult.value);
}

export function readPeriod(input: PayInput): Period {
  const { month, figures, bands, progress, birthDate } = input;
  const year = yearOf(month);
  const minimumWage = minimumWageIn(figures, year);
  const firstDay = dayNumberOf(firstDayOf(month));
  const lastDay = dayNumberOf(lastDayOf(month));
  const contracts = input.contracts.map((terms) => readContract(terms, minimumWage, input.endDate));
  const today = progress && !progress.projected ? seoulDayOf(progress.now) : Infinity;
  const before = bandIn(bands, plusMonths(month, -1)) === "fivePlus";
  const during = bandIn(bands, month) === "fivePlus";
  const after = bandIn(bands, plusMonths(month, 1)) === "fivePlus";
  return {
    year,
    firstDay,
    lastDay,
    countedThrough: Math.min(today, lastDay),
    now: progress?.now ?? Infinity,
    toDate: today !== Infinity,
    over: today > lastDay || contracts.every((contract) => today > contract.lastDay),
    figures,
    minimumWage,
    adultFrom: birthDate ? dayNumberOf(eighteenthBirthday(birthDate)) : -Infinity,
    contracts,
    entryOn: readTimesheet(input, firstDay),
    fivePlus: { before, during, after },
  };
}
