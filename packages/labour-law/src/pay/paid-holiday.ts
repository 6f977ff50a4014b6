import { type IsoDate, monthOf } from "../calendar";
import { LABOUR_DAY } from "../figures";
import { termsOn, weeklyMinutes } from "../terms";
import { bandIn } from "./band";
import type { PayInput } from "./input";
import { earnsPaidHolidays } from "./paid-hours";

/** 1 May for everyone; at five or more staff, any public holiday for a 15-hour worker. */
export function isPaidHoliday(
  { figures, bands, contracts }: Pick<PayInput, "figures" | "bands" | "contracts">,
  date: IsoDate,
): boolean {
  if (!figures.holidays.has(date)) return false;
  if (date.endsWith(LABOUR_DAY.value)) return true;
  const week = weeklyMinutes(termsOn(contracts, date)?.days ?? []);
  return bandIn(bands, monthOf(date)) === "fivePlus" && earnsPaidHolidays(week);
}
