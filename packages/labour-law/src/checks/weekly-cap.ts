import { LIMITS } from "../figures";
import { BAND_NAMES, durationText } from "../language";
import type { Band } from "../vocabulary";
import { type Finding, finding } from "./finding";

export const WEEKLY_CAP = LIMITS.week.value + LIMITS.weeklyOvertime.value;

export function checkWeeklyCap(weekMinutes: number, band: Band): Finding[] {
  if (weekMinutes <= WEEKLY_CAP) return [];
  return [
    finding("overWeeklyCap", (language) => {
      const [week, cap] = [durationText(weekMinutes, language), durationText(WEEKLY_CAP, language)];
      return band === "fivePlus"
        ? {
            ko: `주 ${week}은 법정 한도인 ${cap}을 넘어요.`,
            en: `${week} in a week is over the legal cap of ${cap}.`,
          }
        : {
            ko: `주 ${week}은 ${cap}을 넘어요. ${BAND_NAMES.fivePlus.ko}이 되면 법 위반이에요.`,
            en: `${week} in a week is over ${cap}, which becomes unlawful once the shop counts as ${BAND_NAMES.fivePlus.en}.`,
          };
    }),
  ];
}
