import { LIMITS } from "../../figures";
import type { Day } from "../day";
import type { Tally } from "../tally";

/** An hourly worker's pay for the holiday itself (유급휴일수당), worked or not. A salary includes it. */
export function addPublicHoliday(tally: Tally, day: Day): void {
  const { contract, contractMinutes } = day;
  if (!day.paidHoliday || contract.salary !== null) return;
  if (contractMinutes === 0 && !day.swappedIn && !day.labourDay) return;
  const minutes = Math.max(contract.paidDay, Math.min(contractMinutes, LIMITS.day.value));
  tally.add("publicHoliday", day.date, minutes, contract.rate);
}
