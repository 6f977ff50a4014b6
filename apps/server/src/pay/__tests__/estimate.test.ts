import { estimatePay, listLegalRates } from "@staff-payroll/api/pay";
import { expect, test } from "vitest";

import cases from "../../../../../packages/labour-law/src/pay/__tests__/pay-cases.json";
import { termsFrom } from "../../__tests__/support/shop";
import { serverForFile } from "../../__tests__/support/use-server";

const server = await serverForFile();
const reader = await server.signIn();

test.each(cases)("$name", async ({ input, amounts, total, issues }) => {
  const pay = await reader.call(estimatePay, { body: input });
  const sums = {};
  for (const { kind, amount } of pay.lines) sums[kind] = (sums[kind] ?? 0) + amount;
  expect(sums).toEqual(amounts);
  expect(pay.total).toBe(total);
  expect(pay.issues.map(({ kind, date }) => `${kind} ${date}`)).toEqual(issues);
});

const record = {
  inAt: "2027-01-11T09:00:00+09:00",
  outAt: "2027-01-11T20:00:00+09:00",
  breakMin: 60,
};
const input = {
  month: "2027-01",
  band: "fivePlus",
  contracts: [termsFrom("2027-01-11")],
  records: [record],
};

test("each line explains itself in the reader's language", async () => {
  const overtime = async (language) => {
    const { lines } = await reader.call(estimatePay, {
      body: input,
      headers: { "accept-language": language },
    });
    return lines.find(({ kind }) => kind === "overtime");
  };
  expect(await overtime("en-GB,ko;q=0.5")).toMatchObject({
    explanation: "2 h at 1.5×: 0.5 × 12,000 × 2 on top of base",
    days: [{ date: "2027-01-11", minutes: 120 }],
    topic: "overtime-and-night",
  });
  expect((await overtime("ko-KR")).label).toBe("연장근로수당");
});

test.each([
  ["month", { month: "2027-13" }],
  ["contracts.0.wage", { contracts: [termsFrom("2027-01-11", { wage: 10_700.5 })] }],
  ["contracts.0.startDate", { contracts: [termsFrom("2027-02-30")] }],
  ["contracts.0.weeklyHoliday", { contracts: [termsFrom("2027-01-11", { weeklyHoliday: "mon" })] }],
  ["contracts", { contracts: [termsFrom("2027-01-11"), termsFrom("2027-01-14")] }],
  ["records.0.outAt", { records: [{ ...record, outAt: record.inAt }] }],
  ["records.0.breakAt", { records: [{ ...record, breakAt: "2027-01-11T19:30:00+09:00" }] }],
])("a bad %s is refused by name", async (field, change) => {
  const { status, body } = await reader.ask(estimatePay, { body: { ...input, ...change } });
  expect(status).toBe(400);
  expect(body.fields.map((problem) => problem.field)).toEqual([field]);
  expect(body.message).toContain(field);
});

test("a year with no minimum wage on file is an error, never last year's figure", async () => {
  const { status, body } = await reader.ask(estimatePay, { body: { ...input, month: "2031-01" } });
  expect([status, body.code]).toEqual([409, "figureMissing"]);
  expect(body.message).toContain("minimum wage for 2031");
});

test("legal rates carry their source", async () => {
  const rates = await reader.call(listLegalRates);
  expect(rates.find(({ year }) => year === 2025).minHourly).toBe(10_030);
  expect(rates.at(-1)).toMatchObject({
    year: 2027,
    minHourly: 10_700,
    minMonthly: 2_236_300,
    source: { act: "최저임금법" },
  });
});

test("the OpenAPI description has the route", async () => {
  const { paths } = await server.guest.call({ method: "GET", path: "/openapi.json" });
  expect(
    paths["/api/pay/estimate"].post.requestBody.content["application/json"].schema.required,
  ).toContain("month");
});
