import { type IsoDate, yearOf } from "../calendar";
import type { YearlyFigures } from "../figures";
import { workedTimeOf } from "../pay/worked-time";
import { type ContractTerms, type Hours, spanOn, weeklyMinutes, workMinutes } from "../terms";
import type { Band } from "../vocabulary";
import { checkBreak, isBreakWaivable } from "./breaks";
import type { Finding } from "./finding";
import { checkLaterMinimumWage, checkMinimumWage } from "./minimum-wage";
import { checkMinorHours, checkMinorNightWork, checkWorkingAge, isMinorOn } from "./minors";
import { checkWeeklyCap } from "./weekly-cap";

export interface TermsContext {
  figures: YearlyFigures;
  band: Band;
  today: IsoDate;
  birthDate?: IsoDate | null;
  /** The worker asked to skip the break on days where the law allows it. */
  breakWaived?: boolean;
}

export function plannedNightMinutes(date: IsoDate, hours: Hours): number {
  const { startAt, endAt, breakMin, breakAt } = spanOn(date, hours);
  return workedTimeOf({ inAt: startAt, outAt: endAt, breakMin, breakAt }).night;
}

/** Five like days make one warning, not five. */
export function withoutRepeats<Found extends Finding>(findings: readonly Found[]): Found[] {
  return [...new Map(findings.map((found) => [found.text.en, found])).values()];
}

/** A contract's hours are judged as of today, or its start if that is later. */
export function judgedOn({ startDate }: ContractTerms, today: IsoDate): IsoDate {
  return startDate > today ? startDate : today;
}

/** Whether it has a day on which the worker may ask to skip the break. */
export function mayWaiveBreak(terms: ContractTerms, today: IsoDate): boolean {
  return terms.days.some((day) =>
    isBreakWaivable({ ...day, workMinutes: workMinutes(day) }, judgedOn(terms, today)),
  );
}

export function checkContractHours(terms: ContractTerms, context: TermsContext): Finding[] {
  const { band, today, birthDate, breakWaived = false } = context;
  const { days } = terms;
  const on = judgedOn(terms, today);
  const week = weeklyMinutes(days);

  const findings = [
    ...days.flatMap((day) =>
      checkBreak({ workMinutes: workMinutes(day), breakMin: day.breakMin }, on, breakWaived),
    ),
    ...checkWeeklyCap(week, band),
  ];
  if (birthDate && isMinorOn(birthDate, on)) {
    findings.push(
      ...checkWorkingAge(birthDate, on),
      ...days.flatMap((day) => checkMinorHours(workMinutes(day), "day")),
      ...checkMinorHours(week, "week"),
      ...days.flatMap((day) => checkMinorNightWork(plannedNightMinutes(on, day))),
    );
  }
  return withoutRepeats(findings);
}

/** Every legal warning on a contract's terms. */
export function checkContractTerms(terms: ContractTerms, context: TermsContext): Finding[] {
  const belowMinimum = checkMinimumWage(terms, context.figures, yearOf(terms.startDate));
  return [
    ...(belowMinimum.length > 0 ? belowMinimum : checkLaterMinimumWage(terms, context.figures)),
    ...checkContractHours(terms, context),
  ];
}
