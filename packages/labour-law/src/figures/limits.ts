import { figure } from "./figure";

const HOURS = 60;

/** Working time, in minutes. */
export const LIMITS = {
  day: figure(8 * HOURS, "labourStandards", "50"),
  week: figure(40 * HOURS, "labourStandards", "50"),
  weeklyOvertime: figure(12 * HOURS, "labourStandards", "53"),
  partTimeExtraWeek: figure(12 * HOURS, "partTime", "6"),
  minorDay: figure(7 * HOURS, "labourStandards", "69"),
  minorWeek: figure(35 * HOURS, "labourStandards", "69"),
  minorDayExtension: figure(1 * HOURS, "labourStandards", "69"),
  minorWeekExtension: figure(5 * HOURS, "labourStandards", "69"),
  /** A week under this has no weekly holiday, paid public holidays or annual leave. */
  paidHolidayWeek: figure(15 * HOURS, "labourStandards", "18"),
  /** Holiday work beyond this takes the higher premium. */
  holidayDay: figure(8 * HOURS, "labourStandards", "56"),
  nightStart: figure(22 * HOURS, "labourStandards", "56"),
  nightEnd: figure(6 * HOURS, "labourStandards", "56"),
  /** The ministry's notice rounds a 40-hour week's 208.57 paid hours a month to 209. */
  fullTimeMonth: figure(209 * HOURS, "minimumWageDecree", "5", { confirmation: "secondHand" }),
};

/** Each is the extra on top of the hourly rate. */
export const PREMIUMS = {
  overtime: figure(0.5, "labourStandards", "56"),
  partTimeExtra: figure(0.5, "partTime", "6"),
  night: figure(0.5, "labourStandards", "56"),
  holidayWork: figure(0.5, "labourStandards", "56"),
  holidayOvertime: figure(1, "labourStandards", "56"),
};

/** In minutes: each full stretch of work earns one break. */
export const BREAKS = {
  stretch: figure(4 * HOURS, "labourStandards", "54"),
  length: figure(30, "labourStandards", "54"),
  /** The worker may ask to skip the break on a day of exactly this much work. */
  waivableDay: figure(4 * HOURS, "labourStandards", "54", {
    confirmation: "secondHand",
    since: "2026-12-10",
  }),
};

export const AGES = {
  youngestWorker: figure(15, "labourStandards", "64"),
  adult: figure(18, "labourStandards", "69"),
};

/** Regular employees from which a shop is in the `fivePlus` band. */
export const HEADCOUNT_THRESHOLD = figure(5, "labourStandards", "11");

export const LEAVING = {
  finalPayDays: figure(14, "labourStandards", "36"),
  noticeDays: figure(30, "labourStandards", "26"),
  noticeAfterMonths: figure(3, "labourStandards", "26"),
  severanceAfterYears: figure(1, "retirementBenefit", "4"),
};
