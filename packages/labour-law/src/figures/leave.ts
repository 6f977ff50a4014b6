import { figure } from "./figure";

export const ANNUAL_LEAVE = {
  /** In the first year, for each month with no absence. */
  daysAMonth: figure(1, "labourStandards", "60"),
  firstYearDays: figure(11, "labourStandards", "60"),
  days: figure(15, "labourStandards", "60"),
  attendance: figure(0.8, "labourStandards", "60"),
  /** A day is added after this many years, and again every `addedEveryYears`. */
  addedFromYears: figure(3, "labourStandards", "60"),
  addedEveryYears: figure(2, "labourStandards", "60"),
  mostDays: figure(25, "labourStandards", "60"),
  /** The first day on which leave may be taken by the hour. */
  byTheHourFrom: figure("2027-06-10", "labourStandards", "60", { confirmation: "secondHand" }),
};
