import { setTimeout as sleep } from "node:timers/promises";

import { addRecord, listRecords } from "@staff-payroll/api/attendance";
import { onTestFinished } from "vitest";

import { at } from "./server";

const SLOT_MS = 5 * 60_000;
const timeOf = (slot) => new Date(at("2026-11-01T00:00") + slot * SLOT_MS).toISOString();

/** Enters the nth five minutes of a month as a record, under a key that a retry repeats. */
export const enterSlot = (owner, worker, slot) =>
  owner.ask(addRecord, {
    body: { employeeId: worker.id, inAt: timeOf(slot), outAt: timeOf(slot + 1), reason: "수기" },
    headers: { "idempotency-key": `slot ${slot}` },
  });

export async function slotRecordIds(owner, worker) {
  const query = { month: "2026-11", employeeId: worker.id };
  return (await owner.call(listRecords, { query })).map(({ id }) => id).sort();
}

/** Four writers that, like the app's queue, send each write again while the server fails it. */
export function keepWriting(owner, worker) {
  const acknowledged = [];
  const statuses = new Set();
  let [nextSlot, isStopping, isOver] = [0, false, false];

  async function write(slot) {
    const { status, body } = await enterSlot(owner, worker, slot);
    statuses.add(status);
    if (status === 200) acknowledged.push(body.id);
    if (status >= 500 && !isOver) await sleep(20).then(() => write(slot));
  }
  const writers = Promise.all(
    Array.from({ length: 4 }, async () => {
      while (!isStopping) await write(nextSlot++);
    }),
  );
  onTestFinished(() => ((isStopping = isOver = true), writers));
  return { acknowledged, statuses, stop: () => ((isStopping = true), writers) };
}
