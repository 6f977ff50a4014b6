import { type IsoDate, MINUTE_MS, monthOf, weekdayOf } from "../calendar";
import { AGES, type YearlyFigures } from "../figures";
import { durationText, type Localized } from "../language";
import { type BandHistory, bandIn } from "../pay/band";
import { isPaidHoliday } from "../pay/paid-holiday";
import { earnsPaidHolidays } from "../pay/paid-hours";
import { SWAP_NOTICE_HOURS } from "../pay/timesheet";
import {
  contractDayOn,
  type ContractTerms,
  type Hours,
  spanOn,
  termsOn,
  weeklyMinutes,
  workMinutes,
} from "../terms";
import { checkBreak, type WorkAndBreak } from "./breaks";
import { plannedNightMinutes, withoutRepeats } from "./contract-terms";
import { type Finding, finding } from "./finding";
import { checkMinorHours, checkMinorNightWork, checkWorkingAge, isMinorOn } from "./minors";
import { checkWeeklyCap } from "./weekly-cap";

export interface DatedHours extends Hours {
  date: IsoDate;
}

export interface ShiftContext {
  figures: YearlyFigures;
  bands: BandHistory;
  birthDate?: IsoDate | null;
  contracts: readonly (ContractTerms & { breakWaived?: boolean })[];
}

export interface ShiftFinding extends Finding {
  /** Null when it is about the whole week. */
  date: IsoDate | null;
}

/** The time between a day's shifts is a break too. */
function workAndBreakOf(shifts: readonly DatedHours[]): WorkAndBreak {
  const spans = shifts.map((shift) => spanOn(shift.date, shift));
  const from = Math.min(...spans.map(({ startAt }) => startAt));
  const to = Math.max(...spans.map(({ endAt }) => endAt));
  const work = weeklyMinutes(shifts);
  return { workMinutes: work, breakMin: (to - from) / MINUTE_MS - work };
}

/** Why the date is a holiday for this person, if it is one. */
function holidayReason(date: IsoDate, context: ShiftContext): Localized | undefined {
  const terms = termsOn(context.contracts, date);
  const hasHolidays = terms !== undefined && earnsPaidHolidays(weeklyMinutes(terms.days));
  const name = context.figures.holidays.get(date)?.name;
  if (name && isPaidHoliday(context, date)) {
    return {
      ko: `유급휴일(${name.ko})이에요. 이날 일하면 휴일근로가 돼요.`,
      en: `${name.en} is a paid holiday, so this is holiday work.`,
    };
  }
  if (!hasHolidays || terms.weeklyHoliday !== weekdayOf(date)) return undefined;
  return {
    ko: `주휴일이에요. ${SWAP_NOTICE_HOURS}시간 전까지 알리고 다른 근무일과 바꾸지 않으면 휴일근로가 돼요.`,
    en: `This is their weekly holiday. It is holiday work unless swapped for a workday with ${SWAP_NOTICE_HOURS} hours' notice.`,
  };
}

const minorHolidayWork = finding("minorHolidayWork", () => ({
  ko: `${AGES.adult.value}세 미만이 휴일에 일하려면 본인 동의와 고용노동부 인가가 모두 필요해요.`,
  en: `Under ${AGES.adult.value}, holiday work needs both their consent and the ministry's approval.`,
}));

function checkBeyondContract(minutes: number, agreed: number, per: Localized): Finding[] {
  if (minutes <= agreed) return [];
  return [
    finding("beyondContract", (language) => {
      const extra = durationText(minutes - agreed, language);
      return {
        ko: `계약한 ${per.ko} 근로시간보다 ${extra} 길어요. 본인 동의가 필요해요.`,
        en: `This is ${extra} more than the contract's ${per.en}, and needs their consent.`,
      };
    }),
  ];
}

function checkDay(date: IsoDate, shifts: readonly DatedHours[], context: ShiftContext): Finding[] {
  const { birthDate, contracts } = context;
  const terms = termsOn(contracts, date);
  const day = workAndBreakOf(shifts);
  const holiday = holidayReason(date, context);

  const findings = checkBreak(day, date, terms?.breakWaived ?? false);
  if (holiday) findings.push(finding("holidayWork", () => holiday));
  if (terms) {
    // As in pay, a day swapped in may be as long as the contract's longest.
    const usual = contractDayOn(contracts, date);
    const agreed = Math.max(...(usual ? [usual] : terms.days).map(workMinutes));
    findings.push(...checkBeyondContract(day.workMinutes, agreed, { ko: "하루", en: "day" }));
  }
  if (birthDate && isMinorOn(birthDate, date)) {
    findings.push(
      ...checkWorkingAge(birthDate, date),
      ...checkMinorHours(day.workMinutes, "day"),
      ...shifts.flatMap((shift) => checkMinorNightWork(plannedNightMinutes(date, shift))),
      ...(holiday ? [minorHolidayWork] : []),
    );
  }
  return withoutRepeats(findings);
}

/** Every warning on one person's shifts of one week, Monday to Sunday. None needs a year's figures. */
export function checkShiftWeek(
  shifts: readonly DatedHours[],
  context: ShiftContext,
): ShiftFinding[] {
  const { bands, birthDate, contracts } = context;
  const dates = [...new Set(shifts.map(({ date }) => date))].sort();
  const last = dates.at(-1);
  if (!last) return [];

  const minutes = weeklyMinutes(shifts);
  const asMinor = shifts.filter(({ date }) => isMinorOn(birthDate, date));
  const agreed = dates.flatMap((date) => {
    const terms = termsOn(contracts, date);
    return terms ? [weeklyMinutes(terms.days)] : [];
  });
  const ofWeek = [
    ...checkWeeklyCap(minutes, bandIn(bands, monthOf(last))),
    ...checkMinorHours(weeklyMinutes(asMinor), "week"),
    ...(agreed.length > 0
      ? checkBeyondContract(minutes, Math.max(...agreed), { ko: "주", en: "week" })
      : []),
  ];
  return [
    ...ofWeek.map((found) => ({ ...found, date: null })),
    ...dates.flatMap((date) => {
      const ofDay = shifts.filter((shift) => shift.date === date);
      return checkDay(date, ofDay, context).map((found) => ({ ...found, date }));
    }),
  ];
}
