import { type DayNumber, weekdayIndexOf } from "../calendar";
import { type Contract, contractOn } from "./contract";
import { type Day, readDay } from "./day";
import type { Period } from "./period";

export interface Week {
  days: Day[];
  first: Day;
  last: Day;
  /** It reached its weekly holiday or its seventh day, rather than a day with no contract. */
  whole: boolean;
}

/** Whatever came before it, a week starts after a weekly holiday or a day with no contract. */
function lastSureWeekStart(contracts: readonly Contract[], onOrBefore: DayNumber): DayNumber {
  for (let day = onOrBefore - 1; ; day--) {
    const contract = contractOn(contracts, day);
    if (!contract || weekdayIndexOf(day) === contract.weeklyHoliday) return day + 1;
  }
}

/** Every week with a day in the month, each with all of its days. */
export function layOutWeeks(period: Period): Week[] {
  const weeks: Week[] = [];
  let days: Day[] = [];
  const endWeek = (whole: boolean): void => {
    const first = days[0];
    const last = days[days.length - 1];
    if (first && last && (first.inMonth || last.inMonth)) weeks.push({ days, first, last, whole });
    days = [];
  };

  const start = lastSureWeekStart(period.contracts, period.firstDay);
  for (let number = start; number <= period.lastDay || days.length > 0; number++) {
    const contract = contractOn(period.contracts, number);
    if (!contract) {
      endWeek(false);
      continue;
    }
    const day = readDay(period, contract, number);
    days.push(day);
    if (day.weeklyHoliday || days.length === 7) endWeek(true);
  }
  return weeks;
}
