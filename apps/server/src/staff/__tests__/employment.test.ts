import { clock, listRecords } from "@staff-payroll/api/attendance";
import { getContractDocument } from "@staff-payroll/api/contracts";
import { getPayroll } from "@staff-payroll/api/payroll";
import { getPayslip } from "@staff-payroll/api/payslips";
import * as api from "@staff-payroll/api/staff";
import { getStatus } from "@staff-payroll/api/status";
import { expect, test } from "vitest";

import { clocking } from "../../__tests__/support/attendance";
import { offerContract, putUnderContract } from "../../__tests__/support/contracts";
import {
  hireForAWeek,
  issuePayslip,
  payrollRowOf,
  WEEK_PAY,
} from "../../__tests__/support/payroll";
import { newPhone } from "../../__tests__/support/server";
import { endEmployment, openShop, termsFrom } from "../../__tests__/support/shop";
import { serverForFile } from "../../__tests__/support/use-server";

const server = await serverForFile();

test("a number is on a store's staff once, however it is typed, and never the owner's", async () => {
  const { owner, invite, hire } = await openShop(server);
  const { phone } = await hire();
  await expect(invite({ phone: `+82 ${phone.slice(1)}` })).rejects.toThrow("phoneTaken");
  await expect(invite({ phone: owner.phone })).rejects.toThrow("your own number");
  const other = await invite();
  const taken = await owner.ask(api.updateEmployee, { params: other, body: { phone } });
  expect(taken).toMatchObject({ status: 409, body: { fields: [{ field: "phone" }] } });
  expect((await (await openShop(server)).invite({ phone })).status).toBe("invited");
});

test.each([
  ["phone", { phone: newPhone() }],
  ["birthDate", { birthDate: "2027-01-06" }],
  ["endDate", { endDate: "2027-02-30" }],
  ["name", { name: " " }],
])("refuses a change to a joined employee's %s, naming it", async (field, body) => {
  const { owner, hire } = await openShop(server);
  const refused = await owner.ask(api.updateEmployee, { params: await hire(), body });
  expect(refused.body.fields).toMatchObject([{ field }]);
});

test("the manager flag takes effect on the next request, and no other change resets it", async () => {
  const { owner, hire } = await openShop(server);
  const worker = await hire();
  const homeAfter = async (body) => {
    await owner.call(api.updateEmployee, { params: worker, body });
    return (await worker.ask(getStatus)).status;
  };
  expect(await homeAfter({ isManager: true })).toBe(200);
  expect(await homeAfter({ name: "이매니저" })).toBe(200);
  expect(await homeAfter({ isManager: false })).toBe(403);
});

test("the end date is still a working day, and its midnight in Seoul makes a leaver", async () => {
  const { owner, hire } = await openShop(server);
  const worker = await hire({ isManager: true });
  const contract = await putUnderContract(owner, worker, termsFrom("2027-01-01"));
  await endEmployment(owner, worker, "2027-01-06");
  server.setNow("2027-01-06T23:59");
  expect((await worker.ask(getStatus)).status).toBe(200);

  server.setNow("2027-01-07T00:00");
  expect((await owner.call(api.getEmployee, { params: worker })).status).toBe("ended");
  expect((await worker.ask(getStatus)).status).toBe(403);
  expect((await worker.ask(clock, clocking("in"))).body.code).toBe("employmentEnded");
  expect((await worker.ask(getContractDocument, { params: contract })).status).toBe(200);
  await expect(offerContract(owner, worker, termsFrom("2027-01-07"))).rejects.toThrow(
    "startsAfterLeaving",
  );
});

test("archiving needs an end date, keeps the records and pay, and is undone with that date", async () => {
  const shop = await openShop(server);
  const { owner } = shop;
  const worker = await hireForAWeek(shop);
  const listed = async (query = {}) => (await owner.call(api.listEmployees, { query })).length;
  expect((await owner.ask(api.archiveEmployee, { params: worker })).body.code).toBe(
    "endDateNeeded",
  );

  await endEmployment(owner, worker, "2026-12-20");
  await owner.call(api.archiveEmployee, { params: worker });
  expect([await listed(), await listed({ archived: true })]).toEqual([0, 1]);
  expect(await worker.call(listRecords, { query: { month: "2026-12" } })).toHaveLength(3);
  expect((await payrollRowOf(owner, worker)).total).toBe(WEEK_PAY);

  await endEmployment(owner, worker, null);
  expect([await listed(), await listed({ archived: true })]).toEqual([1, 0]);
});

test("an end date moved before a worked day holds up the month, and moving it back restores the pay", async () => {
  const shop = await openShop(server);
  const { owner } = shop;
  const worker = await hireForAWeek(shop);
  const { payslipId: id } = await payrollRowOf(owner, worker);
  await issuePayslip(owner, id);

  await endEmployment(owner, worker, "2026-12-15");
  const early = await owner.call(getPayroll, { query: { month: "2026-12" } });
  expect(early.employees).toMatchObject([{ workedMinutes: 24 * 60, payslipOutdated: true }]);
  expect(early.looseEnds).toMatchObject([{ date: "2026-12-16", afterEndDate: true }]);
  expect((await worker.call(getPayslip, { params: { id } })).total).toBe(WEEK_PAY);

  await endEmployment(owner, worker, null);
  expect(await payrollRowOf(owner, worker)).toMatchObject({
    total: WEEK_PAY,
    payslipOutdated: false,
  });
});

test("a salary follows the end date back and forth", async () => {
  const { owner, hire } = await openShop(server);
  const worker = await hire();
  const salary = { payType: "monthly", wage: 3_100_000 };
  await putUnderContract(owner, worker, termsFrom("2026-11-01", salary));
  const decemberAfter = async (endDate) => {
    await endEmployment(owner, worker, endDate);
    return (await payrollRowOf(owner, worker))?.total ?? 0;
  };
  expect(await decemberAfter("2026-12-10")).toBe(1_000_000);
  expect(await decemberAfter("2026-11-30")).toBe(0);
  expect(await decemberAfter("2026-12-20")).toBe(2_000_000);
  expect(await decemberAfter(null)).toBe(3_100_000);
});
