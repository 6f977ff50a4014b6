import type { Day } from "../day";
import type { Tally } from "../tally";

/** Every worked minute at 1×, less those that a salary has already paid for. */
export function addBase(tally: Tally, day: Day): void {
  const inSalary = day.contract.salary === null || day.paidHoliday ? 0 : day.contractMinutes;
  tally.add("base", day.date, day.entry.worked - inSalary, day.workRate);
}
