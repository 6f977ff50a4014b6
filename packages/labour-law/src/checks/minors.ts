import { type IsoDate, plusYears } from "../calendar";
import { AGES, LIMITS } from "../figures";
import { durationText } from "../language";
import { eighteenthBirthday } from "../pay/period";
import { type Finding, finding } from "./finding";

const ADULT = AGES.adult.value;

export function isMinorOn(birthDate: IsoDate | null | undefined, date: IsoDate): boolean {
  return Boolean(birthDate && date < eighteenthBirthday(birthDate));
}

export function checkWorkingAge(birthDate: IsoDate, on: IsoDate): Finding[] {
  const age = AGES.youngestWorker.value;
  if (on >= plusYears(birthDate, age)) return [];
  return [
    finding("tooYoung", () => ({
      ko: `${age}세 미만은 고용노동부의 취직인허증이 있어야 일할 수 있어요.`,
      en: `Nobody under ${age} may work without a work permit from the ministry.`,
    })),
  ];
}

const MINOR_HOURS = {
  day: { limit: LIMITS.minorDay, extension: LIMITS.minorDayExtension, ko: "하루", en: "a day" },
  week: { limit: LIMITS.minorWeek, extension: LIMITS.minorWeekExtension, ko: "주", en: "a week" },
};

export function checkMinorHours(minutes: number, per: "day" | "week"): Finding[] {
  const { limit, extension, ko, en } = MINOR_HOURS[per];
  if (minutes <= limit.value) return [];
  return [
    finding("minorHours", (language) => {
      const time = (length: number): string => durationText(length, language);
      const [usual, agreed] = [time(limit.value), time(limit.value + extension.value)];
      return {
        ko: `${ADULT}세 미만은 ${ko} ${usual}까지, 본인과 합의해도 ${agreed}까지만 일할 수 있어요. 지금은 ${time(minutes)}이에요.`,
        en: `Under ${ADULT}, the limit is ${usual} ${en}, or ${agreed} if they agree. This is ${time(minutes)}.`,
      };
    }),
  ];
}

export function checkMinorNightWork(nightMinutes: number): Finding[] {
  if (nightMinutes === 0) return [];
  const [from, to] = [LIMITS.nightStart.value / 60, LIMITS.nightEnd.value / 60];
  return [
    finding("minorNightWork", () => ({
      ko: `${ADULT}세 미만이 ${from}시부터 ${to}시 사이에 일하려면 본인 동의와 고용노동부 인가가 모두 필요해요.`,
      en: `Under ${ADULT}, work between ${from}:00 and ${to}:00 needs both their consent and the ministry's approval.`,
    })),
  ];
}
