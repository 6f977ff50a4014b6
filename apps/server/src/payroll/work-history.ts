import {
  firstDayOf,
  type IsoDate,
  lastDayOf,
  type Month,
  plusDays,
} from "@staff-payroll/labour-law/calendar";
import { type DayMark, WEEK_OVERHANG_DAYS, type WorkRecord } from "@staff-payroll/labour-law/pay";
import { type PlannedSpan, spanOn } from "@staff-payroll/labour-law/terms";
import { and, between, eq, isNull, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { isAtWork } from "../attendance/record";
import { findTermsInForce, type TermsInForce } from "../contracts/terms-in-force";
import { groupByEmployee } from "../database/database";
import { attendance, dayMarks } from "../database/tables/attendance";
import { type PublishedShiftRow, publishedShifts } from "../database/tables/schedule";
import type { EmployeeRow } from "../database/tables/staff";
import type { Moment } from "../http/route";
import { findStaff, type StaffScope } from "../staff/employee";

export interface DatedRecord extends WorkRecord {
  workDate: IsoDate;
  shiftId?: string | null;
}

export type PlannedShift = PublishedShiftRow & PlannedSpan;

/** All that is known of one employee's work over some months. */
export interface WorkHistory {
  employee: EmployeeRow;
  terms: TermsInForce[];
  records: DatedRecord[];
  marks: DayMark[];
  shifts: PlannedShift[];
}

/** The days that can bear on the pay of these months. */
export function daysBehind(first: Month, last = first): [from: IsoDate, to: IsoDate] {
  return [
    plusDays(firstDayOf(first), -WEEK_OVERHANG_DAYS),
    plusDays(lastDayOf(last), WEEK_OVERHANG_DAYS),
  ];
}

export function within(
  table: { storeId: PgColumn; employeeId: PgColumn },
  { storeId, employeeId }: StaffScope,
): SQL {
  return employeeId ? eq(table.employeeId, employeeId) : eq(table.storeId, storeId);
}

/** Five queries, however many staff there are and however long the store has been open. */
export async function findWorkHistories(
  { db, now }: Moment,
  scope: StaffScope,
  first: Month,
  last = first,
): Promise<WorkHistory[]> {
  const days = daysBehind(first, last);
  const staff = await findStaff(db, scope);
  const terms = await findTermsInForce(db, scope);
  const { employeeId, shiftId, workDate, inAt, outAt, overdueAt, breakMin, breakAt } = attendance;
  const records = groupByEmployee(
    await db
      .select({ employeeId, shiftId, workDate, inAt, outAt, overdueAt, breakMin, breakAt })
      .from(attendance)
      .where(
        and(within(attendance, scope), between(workDate, ...days), isNull(attendance.voidedAt)),
      ),
  );
  const marks = groupByEmployee(
    await db
      .select({ employeeId: dayMarks.employeeId, date: dayMarks.date, kind: dayMarks.kind })
      .from(dayMarks)
      .where(and(within(dayMarks, scope), between(dayMarks.date, ...days)))
      .orderBy(dayMarks.date),
  );
  const shifts = groupByEmployee(
    await db
      .select()
      .from(publishedShifts)
      .where(and(within(publishedShifts, scope), between(publishedShifts.date, ...days))),
  );

  return staff.map((employee) => ({
    employee,
    terms: terms.get(employee.id) ?? [],
    records: (records.get(employee.id) ?? []).map((record) => ({
      ...record,
      stillAtWork: isAtWork(record, now),
    })),
    marks: marks.get(employee.id) ?? [],
    shifts: (shifts.get(employee.id) ?? []).map((shift) => ({
      ...shift,
      ...spanOn(shift.date, shift),
    })),
  }));
}

/** The terms that price at least one day of the month. */
export function termsDuring(
  { employee, terms }: Pick<WorkHistory, "employee" | "terms">,
  month: Month,
): TermsInForce[] {
  const [first, last] = [firstDayOf(month), lastDayOf(month)];
  const employedUntil = employee.endDate ?? last;
  return terms.filter(
    ({ startDate, endDate }) =>
      startDate <= last &&
      startDate <= employedUntil &&
      first <= employedUntil &&
      first <= (endDate ?? first),
  );
}

export function hasRecordsIn({ records }: WorkHistory, month: Month): boolean {
  return records.some(({ workDate }) => workDate.startsWith(month));
}

/** Whether the month may owe this person anything, and so calls for a payslip. */
export function isOnPayroll(history: WorkHistory, month: Month): boolean {
  return termsDuring(history, month).length > 0 || hasRecordsIn(history, month);
}
