// The table of limits in docs/running.md, with its figures written out so that neither moves alone.
import { randomUUID } from "node:crypto";

import { addRecord } from "@staff-payroll/api/attendance";
import { draftContract, sendContract } from "@staff-payroll/api/contracts";
import { decideCorrection, requestCorrection } from "@staff-payroll/api/corrections";
import { markNoticesSeen } from "@staff-payroll/api/notices";
import { estimatePay } from "@staff-payroll/api/pay";
import { updatePayslip } from "@staff-payroll/api/payslips";
import { listShifts, publishShifts, saveShifts } from "@staff-payroll/api/shifts";
import { addEmployee } from "@staff-payroll/api/staff";
import { createStore } from "@staff-payroll/api/stores";
import { plusDays } from "@staff-payroll/labour-law/calendar";
import { expect, test } from "vitest";

import { employees } from "../database/tables/staff";
import { signatureOf } from "./support/contracts";
import { goodRequests } from "./support/good-requests";
import { at, iso, newPhone } from "./support/server";
import { openShop, termsFrom } from "./support/shop";
import { serverForFile } from "./support/use-server";

const server = await serverForFile();
const { goodRequest, store } = await goodRequests(server);

function ask(endpoint, changes, headers?) {
  const { person, request } = goodRequest(endpoint);
  const part = endpoint.body ? "body" : "query";
  return person.ask(endpoint, {
    ...request,
    [part]: { ...request[part], ...changes },
    headers: { "x-store-id": store.id, ...headers },
  });
}

const fieldsRefused = ({ body }) => body.fields?.map(({ field }) => field) ?? [];

const letters = (count) => "가".repeat(count);
const listOf = (make) => (count) => Array.from({ length: count }, (_, n) => make(n));
const day = (n) => plusDays("2027-02-01", n);
const lastOfDays = (count) => plusDays("2027-01-11", count - 1);
const [shift] = goodRequest(saveShifts).request.body.shifts;

test.each([
  ["name", 40, addEmployee, letters],
  ["name", 60, createStore, letters],
  ["address", 200, createStore, letters],
  ["reason", 200, addRecord, letters],
  ["reason", 200, requestCorrection, letters],
  ["note", 200, decideCorrection, letters],
  ["duties", 500, draftContract, letters],
  ["wage", 100_000_000, draftContract, (won) => won],
  ["to", 366, listShifts, lastOfDays],
  ["to", 366, publishShifts, lastOfDays],
  ["shifts", 4000, saveShifts, listOf((n) => ({ ...shift, id: randomUUID(), date: day(n) }))],
  ["adjustments", 30, updatePayslip, listOf((n) => ({ label: `항목 ${n}`, amount: 1 }))],
  ["ids", 200, markNoticesSeen, listOf(() => randomUUID())],
  ["contracts", 50, estimatePay, listOf((n) => termsFrom(day(n), { endDate: day(n) }))],
  ["records", 1000, estimatePay, listOf((n) => ({ inAt: iso(`${day(n)}T09:00`) }))],
  ["marks", 400, estimatePay, listOf((n) => ({ date: day(n), kind: "absent" }))],
  ["scheduled", 400, estimatePay, listOf(day)],
])("%s takes %i and no more (%#)", async (field, most, endpoint, valueOf) => {
  const atLimit = await ask(endpoint, { [field]: valueOf(most) });
  expect([200, 409], JSON.stringify(atLimit.body).slice(0, 200)).toContain(atLimit.status);
  expect(fieldsRefused(await ask(endpoint, { [field]: valueOf(most + 1) }))).toEqual([field]);
});

test("text is measured once composed, but text far past its limit is not composed first", async () => {
  const typedApart = "각".repeat(40).normalize("NFD");
  expect((await ask(addEmployee, { name: typedApart, phone: newPhone() })).status).toBe(200);
  // Putting these accents in order would hold the server for minutes.
  const name = "a" + "\u0301".repeat(250_000) + "\u0323".repeat(250_000);
  expect(fieldsRefused(await ask(addEmployee, { name }))).toEqual(["name"]);
});

test("a signature is limited in characters and in pixels", async () => {
  const send = (signature) => ask(sendContract, { signature });
  const tooLong = await send(signatureOf().padEnd(300_001, "A"));
  expect(tooLong.body.message).toBe("signature: Use at most 300,000 characters.");

  expect(fieldsRefused(await send(signatureOf(2001, 2000)))).toEqual(["signature"]);
  expect((await send(signatureOf(2000, 2000))).status).toBe(200);
});

test("a record takes 24 hours and no more", async () => {
  const endingAt = (time) =>
    ask(addRecord, { inAt: iso("2026-12-08T09:00"), outAt: iso(`2026-12-09T${time}`) });
  expect(fieldsRefused(await endingAt("09:01"))).toEqual(["outAt"]);
  expect((await endingAt("09:00")).status).toBe(200);
});

test("an idempotency key takes 255 characters and no more", async () => {
  const add = (length) =>
    ask(addEmployee, { phone: newPhone() }, { "idempotency-key": "k".repeat(length) });
  expect((await add(255)).status).toBe(200);
  expect(fieldsRefused(await add(256))).toEqual(["Idempotency-Key"]);
});

test("a store takes 500 staff and no more", async () => {
  const shop = await openShop(server);
  const hired = { storeId: shop.store.id, name: "이알바", isManager: false };
  await server.db
    .insert(employees)
    .values(
      listOf(() => ({ ...hired, phone: newPhone(), createdAt: at("2027-01-04T09:00") }))(499),
    );
  await shop.invite();
  await expect(shop.invite()).rejects.toThrow("tooManyStaff");
});
