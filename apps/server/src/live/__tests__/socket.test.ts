import { hash } from "node:crypto";
import { once } from "node:events";

import { revokeSession, signOut, signOutOthers } from "@staff-payroll/api/accounts";
import { LIVE_PATH, SIGNED_OUT_CLOSE_CODE } from "@staff-payroll/api/live";
import { updateEmployee } from "@staff-payroll/api/staff";
import { getStatus } from "@staff-payroll/api/status";
import { expect, onTestFinished, test, vi } from "vitest";
import WebSocket from "ws";

import { clockBetween } from "../../__tests__/support/attendance";
import { hireForAWeek, issuePayslip, payrollRowOf } from "../../__tests__/support/payroll";
import { putOnSchedule, shiftFor } from "../../__tests__/support/shifts";
import { openShop } from "../../__tests__/support/shop";
import { serverForFile } from "../../__tests__/support/use-server";

const server = await serverForFile();

async function connect(hello) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/api${LIVE_PATH}`);
  onTestFinished(() => socket.terminate());
  const events = [];
  socket.on("message", (message) => events.push(JSON.parse(message)));
  const closed = once(socket, "close").then(([code]) => code);
  await once(socket, "open");
  socket.send(hello);

  /** Waits for an event, and gives all that have come since the last wait. */
  async function until(type) {
    await vi.waitFor(() => expect(events.map((event) => event.type)).toContain(type), 10_000);
    return events.splice(0);
  }
  return { events, closed, until };
}

async function listen({ token }) {
  const app = await connect(JSON.stringify({ token, language: "en" }));
  await app.until("ready");
  return app;
}

test.each([
  ["an unknown token", JSON.stringify({ token: "unknown" }), SIGNED_OUT_CLOSE_CODE],
  ["a hello with no token", "{}", 1008],
  ["text that is no JSON", "hello", 1008],
  ["an oversized hello", "x".repeat(100_000), 1009],
])("%s is turned away and told nothing", async (_, hello, code) => {
  const app = await connect(hello);
  expect(await app.closed).toBe(code);
  expect(app.events).toEqual([]);
});

test("a session's socket closes when it is revoked, from there or from another device", async () => {
  const { owner } = await openShop(server);
  server.setNow("2027-01-06T10:00");
  const newer = await server.signIn(owner.phone);
  const [oldApp, newApp] = [await listen(owner), await listen(newer)];

  await newer.call(signOutOthers);
  expect(await oldApp.closed).toBe(SIGNED_OUT_CLOSE_CODE);
  await newApp.until("ready");

  await newer.call(signOut);
  expect(await newApp.closed).toBe(SIGNED_OUT_CLOSE_CODE);
});

test("revoking a session closes its socket", async () => {
  const { owner } = await openShop(server);
  const app = await listen(owner);
  await server.guest.call(revokeSession, { body: { tokenDigest: hash("sha256", owner.token) } });
  expect(await app.closed).toBe(SIGNED_OUT_CLOSE_CODE);
});

test("a manager hears only that the store changed, and their own notices", async () => {
  const [shop, other] = [await openShop(server), await openShop(server)];
  const manager = await shop.hire({ isManager: true });
  const app = await listen(manager);

  await other.hire();
  const worker = await hireForAWeek(shop);
  await issuePayslip(shop.owner, (await payrollRowOf(shop.owner, worker)).payslipId);
  await clockBetween(server, worker, "2027-01-06T09:00");
  await putOnSchedule(shop.owner, shiftFor(worker, "2027-01-11"), shiftFor(manager, "2027-01-12"));

  const events = await app.until("notice");
  expect(events.pop().notice).toMatchObject({ body: "Tue 12 Jan 09:00–18:00" });
  expect(new Set(events.map((event) => JSON.stringify(event)))).toEqual(
    new Set([JSON.stringify({ type: "changed", storeId: shop.store.id })]),
  );
});

test("a demoted manager's app is told to read again, and is then refused the store's status", async () => {
  const { owner, hire } = await openShop(server);
  const manager = await hire({ isManager: true });
  const app = await listen(manager);

  await owner.call(updateEmployee, { params: manager, body: { isManager: false } });

  await app.until("ready");
  expect((await manager.ask(getStatus)).status).toBe(403);
});

test("from the day after their last, a leaver hears of their payslip and nothing else", async () => {
  const shop = await openShop(server);
  const leaver = await hireForAWeek(shop);
  const { payslipId } = await payrollRowOf(shop.owner, leaver);
  const app = await listen(leaver);
  await shop.owner.call(updateEmployee, { params: leaver, body: { endDate: "2027-01-06" } });
  await app.until("ready");
  await putOnSchedule(shop.owner, shiftFor(leaver, "2027-01-06"));
  await app.until("notice");

  server.setNow("2027-01-07T00:00");
  await shop.hire();
  await issuePayslip(shop.owner, payslipId);

  const events = await app.until("notice");
  expect(events).toMatchObject([{ notice: { subjectId: payslipId } }]);
  expect(events[0].notice.title + events[0].notice.body).not.toMatch(/\d,\d{3}/);
});
