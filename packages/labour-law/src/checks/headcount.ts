import { HEADCOUNT_THRESHOLD } from "../figures";
import type { Band } from "../vocabulary";

export interface Headcount {
  band: Band;
  openDays: number;
  personDays: number;
  daysUnderThreshold: number;
}

/**
 * 상시 근로자 수, from how many people worked on each day of a month. The law starts from the average,
 * but whatever that says, the share of days with fewer than five decides. Null if the shop never opened.
 */
export function countHeads(peopleEachDay: readonly number[]): Headcount | null {
  const open = peopleEachDay.filter((people) => people > 0);
  if (open.length === 0) return null;
  const daysUnderThreshold = open.filter((people) => people < HEADCOUNT_THRESHOLD.value).length;
  return {
    band: daysUnderThreshold * 2 < open.length ? "fivePlus" : "under5",
    openDays: open.length,
    personDays: open.reduce((sum, people) => sum + people),
    daysUnderThreshold,
  };
}
