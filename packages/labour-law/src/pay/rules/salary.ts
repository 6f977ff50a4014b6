import type { Day } from "../day";
import type { SalaryLine } from "../result";

/** Each distinct salary, in proportion to its calendar days (일할 계산). */
export function salaryLines(days: readonly Day[], daysInMonth: number): SalaryLine[] {
  const lines: SalaryLine[] = [];
  for (const { date, contract, contractMinutes } of days) {
    const { salary } = contract;
    if (salary === null) continue;
    let line = lines.find(({ rate }) => rate === salary);
    if (!line) {
      line = {
        kind: "salary",
        rate: salary,
        minutes: 0,
        multiple: 1,
        amount: 0,
        days: [],
        daysInMonth,
        raisedToMinimum: contract.salaryRaised,
      };
      lines.push(line);
    }
    line.minutes += contractMinutes;
    line.days.push({ date, minutes: contractMinutes });
    line.amount = Math.ceil((salary * line.days.length) / daysInMonth);
  }
  return lines;
}
