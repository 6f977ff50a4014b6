import { type Correction, CORRECTIONS_LISTED } from "@staff-payroll/api/corrections";
import { type Instant, isoOf } from "@staff-payroll/labour-law/calendar";
import { and, desc, eq, type SQL } from "drizzle-orm";

import type { StatedTimes } from "../attendance/proposal";
import { timesReply } from "../attendance/record";
import { type Db, only } from "../database/database";
import {
  attendance,
  type AttendanceRow,
  type CorrectionRow,
  corrections,
} from "../database/tables/attendance";
import { employees } from "../database/tables/staff";

export const isPending = eq(corrections.status, "pending");

/** Pending first, then the newest. */
export async function findCorrections(
  db: Db,
  ...conditions: (SQL | undefined)[]
): Promise<Correction[]> {
  const rows = await db
    .select({ request: corrections, record: attendance, employeeName: employees.name })
    .from(corrections)
    .innerJoin(employees, eq(employees.id, corrections.employeeId))
    .leftJoin(attendance, and(eq(attendance.id, corrections.attendanceId), isPending))
    .where(and(...conditions))
    .orderBy(desc(isPending), desc(corrections.createdAt), desc(corrections.reqIn))
    .limit(CORRECTIONS_LISTED);
  return rows.map(({ request, record, employeeName }) => ({
    ...request,
    employeeName,
    before: record ? timesReply(record) : request.before,
    reqIn: isoOf(request.reqIn),
    reqOut: isoOf(request.reqOut),
    breakAt: isoOf(request.breakAt),
    createdAt: isoOf(request.createdAt),
    decidedAt: isoOf(request.decidedAt),
  }));
}

export async function correctionReply(db: Db, id: string): Promise<Correction> {
  return only(await findCorrections(db, eq(corrections.id, id)));
}

/** A request with no clock-out settles no break. */
export function timesAskedIn({ reqIn, reqOut, breakMin, breakAt }: CorrectionRow): StatedTimes {
  return { inAt: reqIn, outAt: reqOut, ...(breakMin !== null && { breakMin, breakAt }) };
}

/** Whose payslip, and which month's, waits for a request about these times. */
export function filedUnder({
  employeeId,
  workDate,
}: Pick<AttendanceRow, "employeeId" | "workDate">): Pick<CorrectionRow, "employeeId" | "workDate"> {
  return { employeeId, workDate };
}

export function decisionOn(
  record: AttendanceRow | undefined,
  status: "approved" | "rejected",
  note: string | null,
  now: Instant,
): Partial<CorrectionRow> {
  return { status, note, decidedAt: now, before: record ? timesReply(record) : null };
}

export async function changePendingCorrection(
  db: Db,
  attendanceId: string,
  changes: Partial<CorrectionRow>,
): Promise<void> {
  await db
    .update(corrections)
    .set(changes)
    .where(and(eq(corrections.attendanceId, attendanceId), isPending));
}
