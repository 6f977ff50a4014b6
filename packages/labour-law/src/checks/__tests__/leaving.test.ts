import { expect, test } from "vitest";

import { checkLeaving, finalPayDeadline } from "..";
import { plusDays } from "../../calendar";
import { contract } from "../../pay/__tests__/scenario";

const kindsOf = (contracts, endDate) => checkLeaving(contracts, endDate).map(({ kind }) => kind);
const threeHours = { end: "12:00", breakMin: 0 };
const underFifteen = { end: "11:59", breakMin: 0 };

test("final pay is due 14 days after the last day, even with no contract", () => {
  expect(finalPayDeadline("2026-12-25")).toBe("2027-01-08");
  expect(checkLeaving([], "2026-12-25")).toMatchObject([
    { kind: "finalPayDue", text: { ko: expect.stringContaining("2027년 1월 8일까지") } },
  ]);
});

test.each([
  ["noticePayMayBeDue", "2026-10-01", "2026-12-31"],
  ["noticePayMayBeDue", "2026-10-15", "2027-01-14"],
  ["noticePayMayBeDue", "2026-11-28", "2027-02-27"],
  ["noticePayMayBeDue", "2026-11-30", "2027-02-28"],
  ["noticePayMayBeDue", "2026-08-31", "2026-11-30"],
  ["severanceMayBeDue", "2026-01-01", "2026-12-31"],
  ["severanceMayBeDue", "2023-03-01", "2024-02-29"],
  ["severanceMayBeDue", "2024-02-29", "2025-02-28"],
])("%s for someone hired on %s starts with a last day of %s", (kind, hiredOn, lastDay) => {
  expect(kindsOf([contract(hiredOn)], lastDay)).toContain(kind);
  expect(kindsOf([contract(hiredOn)], plusDays(lastDay, -1))).not.toContain(kind);
});

test("severance needs 15 h a week, and notice pay does not", () => {
  expect(kindsOf([contract("2025-01-01", threeHours)], "2026-12-31")).toContain(
    "severanceMayBeDue",
  );
  expect(kindsOf([contract("2025-01-01", underFifteen)], "2026-12-31")).toEqual([
    "finalPayDue",
    "noticePayMayBeDue",
  ]);
});

test("service runs on through a new contract, even one under 15 h", () => {
  const contracts = [
    contract("2026-12-01", underFifteen),
    contract("2025-06-01", { endDate: "2026-11-30" }),
  ];
  expect(kindsOf(contracts, "2026-12-31")).toContain("severanceMayBeDue");
});

test("a contract that would have started after the last day counts for nothing", () => {
  const contracts = [
    contract("2025-01-01", { ...underFifteen, endDate: "2026-12-31" }),
    contract("2027-01-01"),
  ];
  expect(kindsOf(contracts, "2026-12-31")).not.toContain("severanceMayBeDue");
});
