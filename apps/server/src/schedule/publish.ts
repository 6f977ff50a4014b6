import { type DateRange, MOST_SHIFTS_AT_ONCE, type ShiftInput } from "@staff-payroll/api/shifts";
import { and, eq, type SQL, sql } from "drizzle-orm";

import { type Db, groupByEmployee } from "../database/database";
import {
  type PublishedShiftRow,
  publishedShifts,
  type ShiftRow,
  shifts,
} from "../database/tables/schedule";
import type { StoreContext } from "../http/route";
import { checkStillEmployed, findStaffById } from "./edit";
import { scheduleNotice } from "./notice";
import { contentOf, isAmong, overlap } from "./shifts";

/** The two sides of the shifts that differ between the working copy and what staff see. */
interface Changes {
  incoming: ShiftRow[];
  outgoing: PublishedShiftRow[];
}

function contentIn({
  employeeId,
  date,
  start,
  end,
  breakMin,
  breakStart,
}: typeof shifts | typeof publishedShifts): SQL {
  return sql`(${employeeId}, ${date}, ${start}, ${end}, ${breakMin}, ${breakStart})`;
}

async function findChanges(db: Db, storeId: string): Promise<Changes> {
  const sameShift = eq(shifts.id, publishedShifts.id);
  const differs = sql`${contentIn(shifts)} is distinct from ${contentIn(publishedShifts)}`;
  const incoming = await db
    .select({ row: shifts })
    .from(shifts)
    .leftJoin(publishedShifts, sameShift)
    .where(and(eq(shifts.storeId, storeId), differs));
  const outgoing = await db
    .select({ row: publishedShifts })
    .from(publishedShifts)
    .leftJoin(shifts, sameShift)
    .where(and(eq(publishedShifts.storeId, storeId), differs));
  return { incoming: incoming.map(({ row }) => row), outgoing: outgoing.map(({ row }) => row) };
}

/**
 * A change goes out whole when either its old or its new date is in the range, so a moved shift is
 * neither doubled nor lost. So does any change that makes room for one of those, wherever it lies.
 */
function dueIn({ incoming, outgoing }: Changes, { from, to }: DateRange): Changes {
  const inRange = [...incoming, ...outgoing].filter(({ date }) => from <= date && date <= to);
  const due = new Set(inRange.map(({ id }) => id));
  const incomingById = new Map(incoming.map((shift) => [shift.id, shift]));
  const outgoingOf = groupByEmployee(outgoing);
  // Iterating a set also visits what is added along the way.
  for (const id of due) {
    const shift = incomingById.get(id);
    if (!shift) continue;
    for (const old of outgoingOf.get(shift.employeeId) ?? []) {
      if (overlap(shift, old)) due.add(old.id);
    }
  }
  const isDue = ({ id }: ShiftInput): boolean => due.has(id);
  return { incoming: incoming.filter(isDue), outgoing: outgoing.filter(isDue) };
}

function byPersonExcept(
  changed: readonly ShiftInput[],
  others: readonly ShiftInput[],
): Map<string, ShiftInput[]> {
  const known = new Set(others.map(contentOf));
  return groupByEmployee(changed.filter((shift) => !known.has(contentOf(shift))));
}

/** Shifts are compared by content: one that is deleted and typed in again is news to nobody. */
export async function publishRange(context: StoreContext, range: DateRange): Promise<void> {
  const { db, now, store, notify } = context;
  const { incoming, outgoing } = dueIn(await findChanges(db, store.id), range);
  checkStillEmployed(await findStaffById(context), incoming);

  const firstPublished = new Map(outgoing.map((shift) => [contentOf(shift), shift.publishedAt]));
  const rows = incoming.map((shift) => ({
    ...shift,
    publishedAt: firstPublished.get(contentOf(shift)) ?? now,
  }));
  const replaced = outgoing.map(({ id }) => id);
  await db.delete(publishedShifts).where(isAmong(publishedShifts.id, replaced));
  while (rows.length > 0)
    await db.insert(publishedShifts).values(rows.splice(0, MOST_SHIFTS_AT_ONCE));

  const [gained, lost] = [byPersonExcept(incoming, outgoing), byPersonExcept(outgoing, incoming)];
  for (const employeeId of new Set([...gained.keys(), ...lost.keys()])) {
    const news = scheduleNotice(gained.get(employeeId) ?? [], lost.get(employeeId) ?? []);
    notify({ ...news, storeId: store.id, employeeId });
  }
}
