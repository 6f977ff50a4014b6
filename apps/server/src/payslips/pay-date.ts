import {
  firstDayOf,
  type IsoDate,
  lastDayOf,
  type Month,
  plusDays,
  plusMonths,
} from "@staff-payroll/labour-law/calendar";
import { finalPayDeadline } from "@staff-payroll/labour-law/checks";

function earlierOf(a: IsoDate, b: IsoDate): IsoDate {
  return a < b ? a : b;
}

/** Pay day pays the month before. A day past a month's end means its last day. */
export function payDayFor({ payDay }: { payDay: number }, month: Month): IsoDate {
  const next = plusMonths(month, 1);
  return earlierOf(plusDays(firstDayOf(next), payDay - 1), lastDayOf(next));
}

/** A leaver cannot be kept waiting for a pay day that falls after their deadline. */
export function usualPayDate(
  store: { payDay: number },
  endDate: IsoDate | null,
  month: Month,
): IsoDate {
  const payDay = payDayFor(store, month);
  if (endDate === null || endDate < firstDayOf(month)) return payDay;
  return earlierOf(payDay, finalPayDeadline(endDate));
}
