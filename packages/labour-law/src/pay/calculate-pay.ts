import { LINE_KINDS } from "../vocabulary";
import { summarizeAttendance } from "./attendance";
import type { Day } from "./day";
import type { PayInput } from "./input";
import { readPeriod } from "./period";
import type { MonthPay, PayLine, PayWeek } from "./result";
import { addBase } from "./rules/base";
import { explainDaysOff } from "./rules/days-off";
import { minimumTopUp } from "./rules/minimum-top-up";
import { addPremiums } from "./rules/premiums";
import { addPublicHoliday } from "./rules/public-holiday";
import { salaryLines } from "./rules/salary";
import { addTimeOff } from "./rules/time-off";
import { addWeeklyHoliday, judgeWeeklyHoliday } from "./rules/weekly-holiday";
import { Tally } from "./tally";
import { layOutWeeks } from "./week";

/**
 * One employee's pay for one month, in whole minutes and whole won.
 * @throws FigureMissingError where a year's minimum wage or holidays are not on file.
 */
export function calculatePay(input: PayInput): MonthPay {
  const period = readPeriod(input);
  const weeks = layOutWeeks(period);
  const tally = new Tally();
  const countedDays: Day[] = [];
  const judgedWeeks: PayWeek[] = [];

  for (const week of weeks) {
    explainDaysOff(week);
    if (!week.days.some((day) => day.counted)) continue;
    const judged = judgeWeeklyHoliday(week, period.toDate);
    judgedWeeks.push(judged);

    for (const day of week.days) {
      if (!day.counted) continue;
      countedDays.push(day);
      addBase(tally, day);
      addTimeOff(tally, day);
      // Two paid holidays on one date pay once.
      if (day !== week.last || judged.verdict !== "earned") addPublicHoliday(tally, day);
    }
    addPremiums(tally, week);
    addWeeklyHoliday(tally, week, judged);
  }

  const daysInMonth = period.lastDay - period.firstDay + 1;
  const lines: PayLine[] = [...salaryLines(countedDays, daysInMonth), ...tally.lines];
  const topUp = minimumTopUp(period, countedDays, judgedWeeks, lines);
  if (topUp) lines.push(topUp);
  lines.sort((a, b) => LINE_KINDS.indexOf(a.kind) - LINE_KINDS.indexOf(b.kind));

  const { workedMinutes, unpricedMinutes, daysWorked, issues } = summarizeAttendance(period, weeks);
  const total = lines.reduce((sum, line) => sum + line.amount, 0);
  return {
    month: input.month,
    total,
    workedMinutes,
    unpricedMinutes,
    daysWorked,
    lines,
    weeks: judgedWeeks,
    issues,
  };
}
