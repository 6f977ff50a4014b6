import { expect, test } from "vitest";

import { checkAddedLines } from "..";

const line = (label, amount = 50_000) => ({ label, amount });
const kindsOf = (lines, lastMonth = []) =>
  checkAddedLines(lines, lastMonth).map(({ kind }) => kind);

test("a one-off payment raises nothing", () => {
  expect(kindsOf([line("명절 상여")], [line("식대")])).toEqual([]);
});

test("every line taken off is named, once, in one warning", () => {
  const lines = [line("파손", -1), line("식대"), line("지각비", -5000), line("파손", -2000)];
  expect(checkAddedLines(lines, [])).toMatchObject([
    { kind: "deductionFromPay", text: { ko: expect.stringMatching(/^‘파손’, ‘지각비’: /) } },
  ]);
});

test.each([
  ["식대", "식대"],
  ["직책 수당", "직책수당"],
  ["MEAL", "meal"],
  ["Ｍｅａｌ", "Meal"],
  ["식대".normalize("NFD"), "식대"],
])("%s repeats last month's %s, whatever the amount", (label, before) => {
  expect(kindsOf([line(label)], [line(before, 1)])).toEqual(["regularAllowance"]);
});

test("a label repeats as an allowance only if it added to pay both times", () => {
  expect(kindsOf([line("정산")], [line("정산", -1)])).toEqual([]);
  expect(kindsOf([line("정산", -1)], [line("정산")])).toEqual(["deductionFromPay"]);
});
