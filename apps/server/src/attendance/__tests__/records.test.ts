import {
  addRecord,
  clock,
  editRecord,
  getRecord,
  listRecords,
  voidRecord,
} from "@staff-payroll/api/attendance";
import { listNotices } from "@staff-payroll/api/notices";
import { beforeEach, expect, test } from "vitest";

import { clockBetween, clocking, enterRecord } from "../../__tests__/support/attendance";
import { putUnderContract } from "../../__tests__/support/contracts";
import { iso } from "../../__tests__/support/server";
import { openShop, termsFrom } from "../../__tests__/support/shop";
import { serverForFile } from "../../__tests__/support/use-server";

const server = await serverForFile();
let owner, worker, hire, invite;
beforeEach(async () => {
  ({ owner, hire, invite } = await openShop(server));
  worker = await hire();
});

const edit = ({ id }, body, headers?) =>
  owner.ask(editRecord, { params: { id }, body: { reason: "확인함", ...body }, headers });
const add = (from, to, more = {}) =>
  owner.ask(addRecord, {
    body: { employeeId: worker.id, inAt: iso(from), outAt: iso(to), reason: "수기", ...more },
  });

test.each([
  ["inAt", "2027-01-06T09:01", "2027-01-06T10:00", {}, /future/],
  ["outAt", "2027-01-06T08:00", "2027-01-06T09:01", {}, /future/],
  ["outAt", "2027-01-05T09:00", "2027-01-05T09:00", {}, /after the clock-in/],
  ["outAt", "2027-01-04T09:00", "2027-01-05T09:01", {}, /24 hours/],
  ["breakMin", "2027-01-05T09:00", "2027-01-05T10:00", { breakMin: 61 }, /longer/],
  [
    "breakAt",
    "2027-01-05T09:00",
    "2027-01-05T13:00",
    { breakMin: 30, breakAt: iso("2027-01-05T12:31") },
    /inside/,
  ],
  ["reason", "2027-01-05T09:00", "2027-01-05T10:00", { reason: "  " }, /required/],
])("an entry with a bad %s (%s to %s, %j) is refused", async (field, from, to, more, message) => {
  const { status, body } = await add(from, to, more);
  expect([status, body.fields]).toEqual([
    400,
    [{ field, message: expect.stringMatching(message) }],
  ]);
  expect(await owner.call(listRecords)).toEqual([]);
});

test("records may touch, to the minute, but not overlap", async () => {
  await clockBetween(server, worker, "2027-01-06T09:00", "2027-01-06T13:00:40");
  await clockBetween(server, worker, "2027-01-06T16:00");
  server.setNow("2027-01-06T20:00");
  expect((await add("2027-01-05T22:00", "2027-01-06T09:01")).body.code).toBe("overlappingRecord");
  expect((await add("2027-01-06T17:00", "2027-01-06T18:00")).status).toBe(409);
  expect((await add("2027-01-06T13:00", "2027-01-06T16:00")).status).toBe(200);
});

test("an entry over a missing clock-out is refused, and one after it is not", async () => {
  await clockBetween(server, worker, "2027-01-06T09:00");
  server.setNow("2027-01-07T09:00");
  expect((await add("2027-01-06T09:00", "2027-01-06T13:00")).status).toBe(409);
  expect((await add("2027-01-06T17:00", "2027-01-06T21:00")).status).toBe(200);
});

test("a record can be entered before the invitee has joined", async () => {
  const record = await enterRecord(owner, await invite(), "2026-12-31T22:00", "2027-01-01T06:00");
  expect(record).toMatchObject({ workDate: "2026-12-31", source: "corrected", workedMinutes: 480 });
});

test("each change is kept with who, when and why, and the employee is told", async () => {
  const record = await enterRecord(owner, worker, "2027-01-05T09:00", "2027-01-05T18:00", {
    breakMin: 60,
  });
  await edit(record, { outAt: iso("2027-01-05T19:00"), reason: "마감 연장" });
  server.setNow("2027-01-06T10:00");
  const params = { id: record.id };
  await owner.call(voidRecord, { params, body: { reason: "다른 직원의 근무" } });

  const read = await worker.call(getRecord, { params });
  expect(read).toEqual(await owner.call(getRecord, { params }));
  expect(read).toMatchObject({ status: "voided", workedMinutes: 0 });
  expect(read.history).toMatchObject([
    { kind: "voided", after: null, changedBy: "김사장", changedAt: iso("2027-01-06T10:00") },
    {
      kind: "edited",
      reason: "마감 연장",
      before: { outAt: iso("2027-01-05T18:00") },
      after: { inAt: record.inAt, outAt: iso("2027-01-05T19:00"), breakMin: 60 },
    },
    { kind: "added", before: null },
  ]);
  expect((await worker.call(listNotices)).map(({ body }) => body)).toEqual([
    "Tue 5 Jan 09:00–19:00 · 다른 직원의 근무",
    "Tue 5 Jan 09:00–19:00 · 마감 연장",
    "Tue 5 Jan 09:00–18:00 · 수기 기록",
  ]);

  expect(await worker.call(listRecords)).toEqual([]);
  expect(await worker.call(listRecords, { query: { withVoided: true } })).toHaveLength(1);
  expect((await edit(record, { breakMin: 0 })).body.code).toBe("recordVoided");
  expect((await add("2027-01-05T09:00", "2027-01-05T18:00")).status).toBe(200);
});

test("an edit of a record that has since been clocked out of is refused", async () => {
  const opened = await worker.call(clock, clocking("in"));
  server.setNow("2027-01-06T12:00");
  await worker.call(clock, clocking("out"));
  const answer = await edit(
    opened,
    { inAt: iso("2027-01-06T08:00") },
    { "if-match": opened.version },
  );
  expect(answer.body.code).toBe("changedSinceRead");
});

test("closing a missing clock-out takes the planned break; a stated break outlasts later edits", async () => {
  await putUnderContract(owner, worker, termsFrom("2027-01-04"));
  const record = await worker.call(clock, clocking("in"));
  server.setNow("2027-01-07T09:00");
  expect((await edit(record, { outAt: iso("2027-01-06T18:00") })).body.breakMin).toBe(60);
  await edit(record, { breakMin: 0 });
  expect((await edit(record, { outAt: iso("2027-01-06T18:30") })).body.workedMinutes).toBe(570);
});

test("the owner lists the store's records; a manager only their own", async () => {
  const manager = await hire({ name: "박매니저", isManager: true });
  const theirs = await enterRecord(owner, worker, "2027-01-05T09:00", "2027-01-05T13:00");
  const own = await enterRecord(owner, manager, "2027-01-05T10:00", "2027-01-05T14:00");
  const listedFor = async (person, query = {}) =>
    (await person.call(listRecords, { query: { month: "2027-01", ...query } })).map(({ id }) => id);

  expect(await listedFor(owner)).toEqual([theirs.id, own.id]);
  expect(await listedFor(owner, { employeeId: worker.id })).toEqual([theirs.id]);
  expect(await listedFor(manager)).toEqual([own.id]);
  expect(await listedFor((await openShop(server)).owner)).toEqual([]);
  expect((await manager.ask(listRecords, { query: { employeeId: worker.id } })).status).toBe(404);
  expect((await manager.ask(getRecord, { params: { id: theirs.id } })).status).toBe(404);
});
