import type { Day } from "../day";
import { priceOf } from "../paid-hours";
import type { Period } from "../period";
import type { PayLine, PayWeek, TopUpLine } from "../result";
import { isUnpaidDay } from "./days-off";

/**
 * A salary cut by calendar days, or for unpaid time, can fall under the minimum wage for the hours
 * that it still pays for. This line makes up the difference.
 */
export function minimumTopUp(
  period: Period,
  monthDays: readonly Day[],
  weeks: readonly PayWeek[],
  lines: readonly PayLine[],
): TopUpLine | undefined {
  const salariedDays = monthDays.filter((day) => day.contract.salary !== null);
  if (!period.over || salariedDays.length === 0) return undefined;
  const partMonth = salariedDays.length <= period.lastDay - period.firstDay;
  if (!partMonth && !lines.some(({ kind }) => kind === "unpaidTime")) return undefined;

  const days = salariedDays
    .map((day) => {
      const keptHoliday =
        partMonth && weeks.some(({ to, verdict }) => to === day.date && verdict === "inSalary");
      const minutes =
        (isUnpaidDay(day) ? 0 : day.contractMinutes) + (keptHoliday ? day.contract.paidDay : 0);
      return { date: day.date, minutes };
    })
    .filter(({ minutes }) => minutes > 0);
  const minutes = days.reduce((sum, day) => sum + day.minutes, 0);

  const cap = Math.max(...salariedDays.map((day) => day.contract.salary ?? 0));
  const paid = lines
    .filter(({ kind }) => kind === "salary" || kind === "unpaidTime")
    .reduce((sum, line) => sum + line.amount, 0);
  const rate = period.minimumWage;
  const amount = Math.min(priceOf(rate, minutes), cap) - paid;
  if (amount <= 0) return undefined;
  return { kind: "minimumTopUp", rate, minutes, multiple: 1, amount, days, cap, paid };
}
