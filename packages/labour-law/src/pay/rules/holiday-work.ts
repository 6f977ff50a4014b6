import { LIMITS } from "../../figures";
import type { Day } from "../day";

/** 휴일근로. A weekly holiday that the schedule swapped for a workday in good time is an ordinary day. */
export function isHolidayWork(day: Day): boolean {
  if (day.paidHoliday) return true;
  return day.weeklyHoliday && day.contract.fifteenHours && !(day.swappedIn && day.published);
}

/** The part of a holiday's work that takes the lower of its two premiums. */
export function firstHolidayMinutes(day: Day): number {
  return Math.min(day.entry.worked, LIMITS.holidayDay.value);
}
