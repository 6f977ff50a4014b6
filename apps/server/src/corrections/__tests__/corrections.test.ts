import {
  clock,
  editRecord,
  getRecord,
  listRecords,
  voidRecord,
} from "@staff-payroll/api/attendance";
import {
  decideCorrection,
  getCorrection,
  listCorrections,
  requestCorrection,
} from "@staff-payroll/api/corrections";
import { listNotices } from "@staff-payroll/api/notices";
import { beforeEach, describe, expect, test } from "vitest";

import { clockBetween, clocking, enterRecord } from "../../__tests__/support/attendance";
import { putUnderContract } from "../../__tests__/support/contracts";
import { iso } from "../../__tests__/support/server";
import { openShop, termsFrom } from "../../__tests__/support/shop";
import { serverForFile } from "../../__tests__/support/use-server";

const server = await serverForFile();
let owner, worker, hire, record;
beforeEach(async () => {
  ({ owner, hire } = await openShop(server));
  worker = await hire();
  await putUnderContract(owner, worker, termsFrom("2026-12-01"));
  record = await clockBetween(server, worker, "2027-01-06T09:10", "2027-01-06T18:00");
});

const ask = (body = {}) =>
  worker.ask(requestCorrection, {
    body: {
      attendanceId: record.id,
      reqIn: iso("2027-01-06T09:00"),
      reason: "찍는 걸 잊었어요",
      ...body,
    },
  });
const askForMissing = (from, to?) =>
  ask({ attendanceId: undefined, reqIn: iso(from), reqOut: to && iso(to) });
const decide = ({ body: { id } }, decision, note?) =>
  owner.ask(decideCorrection, { params: { id }, body: { decision, note } });
const reread = ({ id } = record) => worker.call(getRecord, { params: { id } });
const rereadRequest = ({ body: { id } }) => worker.call(getCorrection, { params: { id } });

describe("a correction", () => {
  test("changes nothing until it is approved, and then keeps the earlier times", async () => {
    const request = await ask();
    expect(await reread()).toMatchObject({ ...record, pendingCorrectionId: request.body.id });
    expect((await owner.call(listNotices))[0]).toMatchObject({ subjectId: request.body.id });

    const { body } = await decide(request, "approve");
    expect(body).toMatchObject({ status: "approved", before: { inAt: record.inAt } });
    expect(await reread()).toMatchObject({
      inAt: iso("2027-01-06T09:00"),
      outAt: record.outAt,
      workedMinutes: 480,
      source: "corrected",
      pendingCorrectionId: null,
      history: [{ kind: "approved", reason: "찍는 걸 잊었어요", before: { inAt: record.inAt } }],
    });
  });

  test("is rejected with a note that reaches the employee, who can then ask again", async () => {
    const request = await ask();
    expect((await ask()).body.code).toBe("correctionPending");
    await decide(request, "reject", "9시 10분에 왔어요");
    expect(await reread()).toMatchObject({ ...record, history: [] });
    expect((await worker.call(listNotices))[0].body).toContain("9시 10분에 왔어요");
    expect((await ask()).status).toBe(200);
  });

  test("can say that the break was not taken", async () => {
    await decide(await ask({ reqIn: record.inAt, breakMin: 0 }), "approve");
    expect((await reread()).workedMinutes).toBe(530);
  });

  test.each([
    ["reason", { reason: "네 글자" }],
    ["reason", { reason: "가".repeat(201) }],
    ["reqOut", { reqOut: iso("2027-01-06T18:01") }],
    ["reqOut", { reqOut: iso("2027-01-06T08:00") }],
    ["breakMin", { breakMin: 541 }],
  ])("with a bad %s is refused: %j", async (field, body) => {
    const answer = await ask(body);
    expect([answer.status, answer.body.fields[0].field]).toEqual([400, field]);
    expect(await owner.call(listCorrections)).toEqual([]);
  });

  test("is decided once, when two decisions arrive together", async () => {
    const request = await ask();
    const answers = await Promise.all([decide(request, "approve"), decide(request, "reject")]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await reread()).source).toBe(answers[0].status === 200 ? "corrected" : "gps");
  });

  test("stays pending if its times have come to overlap another record", async () => {
    const request = await ask();
    await enterRecord(owner, worker, "2027-01-06T06:00", "2027-01-06T09:05");
    expect((await decide(request, "approve")).body.code).toBe("overlappingRecord");
    expect((await rereadRequest(request)).status).toBe("pending");
  });

  test("moves the record to the work date of its new times, only on approval", async () => {
    const request = await ask({ reqIn: iso("2026-12-31T09:00"), reqOut: iso("2026-12-31T18:00") });
    expect(request.body.workDate).toBe("2027-01-06");
    await decide(request, "approve");
    expect((await reread()).workDate).toBe("2026-12-31");
  });

  test("asked for while at work leaves alone the clock-out that follows", async () => {
    const opened = await clockBetween(server, worker, "2027-01-07T09:20");
    const request = await ask({ attendanceId: opened.id, reqIn: iso("2027-01-07T09:00") });
    server.setNow("2027-01-07T18:00");
    await worker.call(clock, clocking("out"));
    await decide(request, "approve");
    expect(await reread(opened)).toMatchObject({ breakMin: 60, workedMinutes: 480 });
  });

  test("outlives the owner's edit, and is closed with the reason when the record is voided", async () => {
    const request = await ask();
    const params = { id: record.id };
    await owner.call(editRecord, {
      params,
      body: { inAt: iso("2027-01-06T09:05"), reason: "확인" },
    });
    expect(await rereadRequest(request)).toMatchObject({
      status: "pending",
      before: { inAt: iso("2027-01-06T09:05") },
    });
    await owner.call(voidRecord, { params, body: { reason: "중복 기록" } });
    expect(await rereadRequest(request)).toMatchObject({ status: "rejected", note: "중복 기록" });
    expect((await ask()).body.code).toBe("recordVoided");
  });

  test("is neither listed for a manager nor theirs to decide", async () => {
    const manager = await hire({ isManager: true });
    const { id } = (await ask()).body;
    const decision = { params: { id }, body: { decision: "approve" } };
    expect(await manager.call(listCorrections)).toEqual([]);
    expect((await manager.ask(decideCorrection, decision)).status).toBe(404);
    expect((await worker.ask(decideCorrection, decision)).status).toBe(403);
  });
});

describe("a missing record", () => {
  test("shows its planned break, cannot be asked for twice, and is made on approval", async () => {
    const request = await askForMissing("2027-01-05T09:00", "2027-01-05T18:00");
    expect(request.body).toMatchObject({ before: null, breakMin: 60, workDate: "2027-01-05" });
    expect((await askForMissing("2027-01-05T17:00", "2027-01-05T20:00")).status).toBe(409);
    expect((await askForMissing("2027-01-06T17:00", "2027-01-06T18:00")).status).toBe(409);
    expect(await worker.call(listRecords)).toHaveLength(1);

    const { body } = await decide(request, "approve");
    expect(await reread({ id: body.attendanceId })).toMatchObject({
      source: "corrected",
      workedMinutes: 480,
    });
  });

  test("approved during the shift can be clocked out of", async () => {
    server.setNow("2027-01-07T09:02");
    await decide(await askForMissing("2027-01-07T09:00"), "approve");
    server.setNow("2027-01-07T18:00");
    expect(await worker.call(clock, clocking("out"))).toMatchObject({
      source: "corrected",
      workedMinutes: 480,
    });
  });

  test("still pending after the shift is completed by asking again with the clock-out", async () => {
    server.setNow("2027-01-07T09:02");
    const first = await askForMissing("2027-01-07T09:00");
    server.setNow("2027-01-07T18:00");
    await askForMissing("2027-01-07T09:00", "2027-01-07T18:00");
    expect(await owner.call(listCorrections)).toMatchObject([
      { id: first.body.id, reqOut: iso("2027-01-07T18:00"), version: 2 },
    ]);
  });
});
