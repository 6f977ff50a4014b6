import { type DayNumber, dayNumberOf, type IsoDate } from "../calendar";
import { type ContractDay, type ContractTerms, workMinutes } from "../terms";
import { WEEKDAYS } from "../vocabulary";
import { earnsPaidHolidays, hourlyRateOfSalary, lowestSalary, paidDayMinutes } from "./paid-hours";

/** A contract's terms, worked out once for the month being priced. */
export interface Contract {
  firstDay: DayNumber;
  lastDay: DayNumber;
  /** Indexed like `WEEKDAYS`, as are `dayMinutes` and `weeklyHoliday`. */
  days: (ContractDay | undefined)[];
  dayMinutes: number[];
  weeklyHoliday: number;
  weeklyMinutes: number;
  longestDay: number;
  fifteenHours: boolean;
  paidDay: number;
  /** Won an hour, never under the minimum wage. */
  rate: number;
  /** Won a month, never under the minimum wage. Null on an hourly contract. */
  salary: number | null;
  salaryRaised: boolean;
}

export function readContract(
  terms: ContractTerms,
  minimumWage: number,
  employedUntil?: IsoDate | null,
): Contract {
  const days = WEEKDAYS.map((weekday) => terms.days.find((day) => day.weekday === weekday));
  const dayMinutes = days.map((day) => (day ? workMinutes(day) : 0));
  const weeklyMinutes = dayMinutes.reduce((sum, minutes) => sum + minutes);
  const salaried = terms.payType === "monthly";
  const salary = salaried ? Math.max(terms.wage, lowestSalary(minimumWage, weeklyMinutes)) : null;
  return {
    firstDay: dayNumberOf(terms.startDate),
    lastDay: Math.min(dayOrNever(terms.endDate), dayOrNever(employedUntil)),
    days,
    dayMinutes,
    weeklyHoliday: WEEKDAYS.indexOf(terms.weeklyHoliday),
    weeklyMinutes,
    longestDay: Math.max(...dayMinutes),
    fifteenHours: earnsPaidHolidays(weeklyMinutes),
    paidDay: paidDayMinutes(weeklyMinutes),
    rate: Math.max(
      minimumWage,
      salaried ? hourlyRateOfSalary(terms.wage, weeklyMinutes) : terms.wage,
    ),
    salary,
    salaryRaised: salary !== null && salary > terms.wage,
  };
}

function dayOrNever(date?: IsoDate | null): DayNumber {
  return date ? dayNumberOf(date) : Infinity;
}

export function contractOn(contracts: readonly Contract[], day: DayNumber): Contract | undefined {
  for (const contract of contracts) {
    if (contract.firstDay <= day && day <= contract.lastDay) return contract;
  }
  return undefined;
}
