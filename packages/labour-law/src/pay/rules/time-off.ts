import type { Day } from "../day";
import type { Tally } from "../tally";
import { isPaidTimeOff, isUnpaidDay, minutesCovered } from "./days-off";

/** An hourly worker is paid for paid time off; a salary is cut for an unpaid day. */
export function addTimeOff(tally: Tally, day: Day): void {
  const { salary, rate } = day.contract;
  if (salary === null && isPaidTimeOff(day)) {
    tally.add(day.off === "closed" ? "closure" : "paidLeave", day.date, minutesCovered(day), rate);
  }
  if (salary !== null && isUnpaidDay(day)) {
    tally.add("unpaidTime", day.date, day.contractMinutes, rate);
  }
}
