import type { Day } from "../day";
import type { Week } from "../week";

/** Says why each contract day of a week went unworked, and which other days were worked instead. */
export function explainDaysOff({ days }: Week): void {
  const addedDays = days.filter((day) => day.entry.attended && day.contractMinutes === 0);
  let swapsLeft = addedDays.length;
  let excusedDays = 0;

  for (const day of days) {
    if (day.contractMinutes === 0 || day.paidHoliday) continue;
    const { attended, mark } = day.entry;
    if (attended) {
      // Sent home early, or half a day of leave.
      if (mark === "paidLeave" || mark === "closed") day.off = mark;
    } else if (mark) {
      day.off = mark;
    } else if (day.past) {
      const swapped = swapsLeft > 0 && !day.published;
      if (swapped) swapsLeft--;
      day.off = swapped ? "excused" : "unexplained";
    }
    if (day.off === "excused") excusedDays++;
  }
  for (const day of addedDays.slice(0, excusedDays)) day.swappedIn = true;
}

/** The contract minutes that a day's leave or closure covers. */
export function minutesCovered(day: Day): number {
  const covered = day.off === "paidLeave" || day.off === "closed";
  return covered ? Math.max(0, day.contractMinutes - day.entry.worked) : 0;
}

/** Shutdown pay (휴업수당) is owed only at five or more. */
export function isPaidTimeOff({ off, fivePlus }: Day): boolean {
  return off === "paidLeave" || (off === "closed" && fivePlus);
}

export function isUnpaidDay(day: Day): boolean {
  return (
    day.off !== null && day.off !== "unexplained" && !day.entry.attended && !isPaidTimeOff(day)
  );
}
