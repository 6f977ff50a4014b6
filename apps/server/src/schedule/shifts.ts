import { contentOf, type DateRange, type Shift, type ShiftInput } from "@staff-payroll/api/shifts";
import { plusDays } from "@staff-payroll/labour-law/calendar";
import { spanOn } from "@staff-payroll/labour-law/terms";
import { and, between, type Column, eq, type SQL, sql } from "drizzle-orm";

import { type Db, only } from "../database/database";
import {
  type PublishedShiftRow,
  publishedShifts,
  type ShiftRow,
  shifts,
} from "../database/tables/schedule";
import { isoOf } from "../http/replies";

export type ShiftTable = typeof shifts | typeof publishedShifts;

/** The ids go as one parameter, so there can be any number of them. */
export function isAmong(column: Column, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

export function overlap(one: ShiftInput, other: ShiftInput): boolean {
  if (one.employeeId !== other.employeeId) return false;
  const [a, b] = [spanOn(one.date, one), spanOn(other.date, other)];
  return a.startAt < b.endAt && b.startAt < a.endAt;
}

/** A shift lasts a day at most, so only shifts on these dates can overlap the given ones. */
export function datesAround(planned: readonly ShiftInput[]): DateRange {
  const dates = planned.map(({ date }) => date).sort();
  return { from: plusDays(only(dates), -1), to: plusDays(only(dates.slice(-1)), 1) };
}

export function inTimeOrder(a: ShiftInput, b: ShiftInput): number {
  return (a.date + a.start).localeCompare(b.date + b.start);
}

export function shiftsWithin(
  table: ShiftTable,
  storeId: string,
  { from, to }: DateRange,
): SQL | undefined {
  return and(eq(table.storeId, storeId), between(table.date, from, to));
}

function workingReply(working: ShiftRow, published: PublishedShiftRow | null): Shift {
  if (published && contentOf(published) === contentOf(working))
    return { ...working, state: "published", publishedAt: isoOf(published.publishedAt) };
  return { ...working, state: published ? "changed" : "draft", publishedAt: null };
}

export async function findWorkingShifts(db: Db, which: SQL | undefined): Promise<Shift[]> {
  const rows = await db
    .select({ working: shifts, published: publishedShifts })
    .from(shifts)
    .leftJoin(publishedShifts, eq(publishedShifts.id, shifts.id))
    .where(which)
    .orderBy(shifts.date, shifts.start, shifts.id);
  return rows.map(({ working, published }) => workingReply(working, published));
}

export async function findPublishedShifts(db: Db, which: SQL | undefined): Promise<Shift[]> {
  const rows = await db
    .select()
    .from(publishedShifts)
    .where(which)
    .orderBy(publishedShifts.date, publishedShifts.start);
  return rows.map((row) => ({ ...row, state: "published", publishedAt: isoOf(row.publishedAt) }));
}
