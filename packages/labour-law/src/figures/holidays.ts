import * as holidaysByYear from "@hyunbinseo/holidays-kr/all";

import type { IsoDate } from "../calendar";
import type { Localized } from "../language";
import { figure } from "./figure";

export interface Holiday {
  date: IsoDate;
  name: Localized;
}

/** `MM-DD`. Paid at every size of shop, and to every worker, under an act of its own. */
export const LABOUR_DAY = figure("05-01", "labourDay", "", { confirmation: "secondHand" });

/** The first pattern that the official name matches gives the everyday one. */
const EVERYDAY_NAMES: readonly [RegExp, Localized][] = [
  [/^대체/, { ko: "대체공휴일", en: "Substitute holiday" }],
  [/선거/, { ko: "선거일", en: "Election day" }],
  [/^임시/, { ko: "임시공휴일", en: "Temporary holiday" }],
  [/^1월 1일/, { ko: "새해 첫날", en: "New Year's Day" }],
  [/^설날/, { ko: "설 연휴", en: "Seollal" }],
  [/^3.1절/, { ko: "삼일절", en: "Independence Movement Day" }],
  [/^노동절/, { ko: "노동절", en: "Labour Day" }],
  [/^어린이날/, { ko: "어린이날", en: "Children's Day" }],
  [/^부처님/, { ko: "부처님 오신 날", en: "Buddha's Birthday" }],
  [/^현충일/, { ko: "현충일", en: "Memorial Day" }],
  [/^제헌절/, { ko: "제헌절", en: "Constitution Day" }],
  [/^광복절/, { ko: "광복절", en: "Liberation Day" }],
  [/^추석/, { ko: "추석 연휴", en: "Chuseok" }],
  [/^개천절/, { ko: "개천절", en: "National Foundation Day" }],
  [/^한글날/, { ko: "한글날", en: "Hangul Day" }],
  [/^기독탄신일/, { ko: "성탄절", en: "Christmas Day" }],
];

export function holidayNamed(date: IsoDate, officialName: string): Holiday {
  const known = EVERYDAY_NAMES.find(([pattern]) => pattern.test(officialName));
  return { date, name: known?.[1] ?? { ko: officialName, en: officialName } };
}

export const PUBLIC_HOLIDAYS = figure<readonly Holiday[]>(
  Object.values<Record<IsoDate, readonly [string, ...string[]]>>(holidaysByYear)
    .flatMap((year) => Object.entries(year))
    .map(([date, [name]]) => holidayNamed(date, name)),
  "publicHolidays",
  "2",
  { confirmation: "secondHand" },
);
