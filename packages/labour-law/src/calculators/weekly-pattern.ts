import {
  datesFromTo,
  firstDayOf,
  lastDayOf,
  type Month,
  monthOf,
  plusDays,
  weekdayOf,
} from "../calendar";
import { checkContractTerms, type Finding } from "../checks";
import type { Holiday, YearlyFigures } from "../figures";
import { calculatePay, type MonthPay, WEEK_OVERHANG_DAYS } from "../pay";
import { type ContractTerms, type Hours, spanOn } from "../terms";
import type { Band, Weekday } from "../vocabulary";

/** The same hours on each of some weekdays, for an adult who was hired before the month. */
export interface WeeklyPattern
  extends Hours, Pick<ContractTerms, "payType" | "wage" | "weeklyHoliday"> {
  month: Month;
  weekdays: readonly Weekday[];
  /** Otherwise a public holiday is an agreed day off. */
  worksOnHolidays: boolean;
}

export interface PricedPattern {
  pay: MonthPay;
  /** What the contract editor would say of these terms. */
  findings: Finding[];
  /** The month's public holidays that fall on a workday. */
  holidays: Holiday[];
}

/** The month that Payroll would show for someone who worked exactly this pattern. */
export function priceWeeklyPattern(
  pattern: WeeklyPattern,
  figures: YearlyFigures,
  band: Band,
): PricedPattern {
  const { month, payType, wage, weeklyHoliday, weekdays, start, end, breakMin, breakStart } =
    pattern;
  const hours = { start, end, breakMin, breakStart };
  const days = weekdays.map((weekday) => ({ weekday, ...hours }));
  const terms = { payType, wage, weeklyHoliday, days };
  const [first, last] = [firstDayOf(month), lastDayOf(month)];

  // The weeks that overhang the month decide its first holiday pay and its weekly overtime.
  const startDate = plusDays(first, -WEEK_OVERHANG_DAYS);
  const workdays = datesFromTo(startDate, plusDays(last, WEEK_OVERHANG_DAYS)).filter((date) =>
    weekdays.includes(weekdayOf(date)),
  );
  const holidays = workdays.flatMap((date) => figures.holidays.get(date) ?? []);
  const daysOff = pattern.worksOnHolidays ? [] : holidays.map(({ date }) => date);

  const pay = calculatePay({
    month,
    figures,
    bands: { first: band },
    contracts: [{ ...terms, startDate }],
    records: workdays
      .filter((date) => !daysOff.includes(date))
      .map((date) => {
        const { startAt, endAt, breakAt } = spanOn(date, hours);
        return { inAt: startAt, outAt: endAt, breakMin, breakAt };
      }),
    marks: daysOff.map((date) => ({ date, kind: "excused" })),
  });
  return {
    pay,
    findings: checkContractTerms(
      { ...terms, startDate: first, endDate: last },
      { figures, band, today: first },
    ),
    holidays: holidays.filter(({ date }) => monthOf(date) === month),
  };
}
