import { expect, test } from "vitest";

import { contract, price, sumByKind, worked } from "./scenario";

const FULL_TIME = {};
const SATURDAYS = { weekdays: "sat" };
const HALF_DAYS = { end: "13:00", breakMin: 0 };

// The week of Monday 11 January 2027, with every contract day attended.
test.each([
  ["40 hours cut to 8 on Saturday", FULL_TIME, SATURDAYS, "15", "16", 480],
  ["40 hours cut to 20 on Thursday", FULL_TIME, HALF_DAYS, "13", "14", (24 + 8) * 12],
  ["20 hours raised to 40 on Thursday", HALF_DAYS, FULL_TIME, "13", "14", 480],
  ["20 hours cut to 8 on Tuesday", HALF_DAYS, SATURDAYS, "11", "12", undefined],
  ["8 hours on Friday moved to Saturday", { weekdays: "fri" }, SATURDAYS, "15", "16", undefined],
  [
    "a salary replaced by 8 hours",
    { payType: "monthly", wage: 2_500_000 },
    SATURDAYS,
    "15",
    "16",
    undefined,
  ],
])("weekly holiday pay with %s", (_, before, after, lastDay, firstDay, minutes) => {
  const contracts = [
    contract("2027-01-11", { ...before, endDate: `2027-01-${lastDay}` }),
    contract(`2027-01-${firstDay}`, { ...after, endDate: "2027-01-17" }),
  ];
  const pay = price("2027-01", { contracts, records: worked("2027-01-11", "2027-01-16") });
  expect(sumByKind(pay, "minutes").weeklyHoliday).toBe(minutes);
});
