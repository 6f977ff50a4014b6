import type { IsoDate } from "../calendar";
import { BREAKS } from "../figures";
import { durationText } from "../language";
import { type Finding, finding } from "./finding";

export interface WorkAndBreak {
  workMinutes: number;
  breakMin: number;
}

export function requiredBreak(workMinutes: number): number {
  return Math.floor(workMinutes / BREAKS.stretch.value) * BREAKS.length.value;
}

/** Whether the worker may ask to skip this day's break. */
export function isBreakWaivable({ workMinutes, breakMin }: WorkAndBreak, on: IsoDate): boolean {
  const { value, since = on } = BREAKS.waivableDay;
  return workMinutes === value && breakMin === 0 && on >= since;
}

export function checkBreak(day: WorkAndBreak, on: IsoDate, waived: boolean): Finding[] {
  const required = requiredBreak(day.workMinutes);
  if (day.breakMin >= required || (waived && isBreakWaivable(day, on))) return [];
  return [
    finding("shortBreak", (language) => {
      const [work, rest] = [
        durationText(day.workMinutes, language),
        durationText(required, language),
      ];
      return {
        ko: `${work} 일하는 날에는 근무 도중에 ${rest} 이상 쉬게 해야 해요.`,
        en: `A day of ${work} needs a break of at least ${rest} during the work.`,
      };
    }),
  ];
}
