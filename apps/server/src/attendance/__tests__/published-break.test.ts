import { expect, test } from "vitest";

import { at } from "../../__tests__/support/server";
import { termsFrom } from "../../__tests__/support/shop";
import { plannedBreakOf, plannedSpansOn } from "../plan";

test("publishing a contract day does not deduct a break that had not started", () => {
  const hours = { start: "09:00", end: "18:00", breakMin: 60 };
  const contract = termsFrom("2027-01-04", {
    days: [{ weekday: "wed", ...hours, breakStart: "14:00" }],
  });
  const plan = { contracts: [contract], shifts: [{ id: "shift", date: "2027-01-06", ...hours }] };
  const worked = { inAt: at("2027-01-06T09:00"), outAt: at("2027-01-06T13:45") };
  expect(plannedBreakOf(plannedSpansOn(plan, "2027-01-06"), worked).breakMin).toBe(0);
});
