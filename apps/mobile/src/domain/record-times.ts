import type { RecordedTimes } from "@staff-payroll/api/attendance";
import { MINUTE_MS } from "@staff-payroll/labour-law/calendar";

/** For times that are not a record's yet, or no longer. Null with no clock-out. */
export function workedMinutesOf({ inAt, outAt, breakMin }: RecordedTimes): number | null {
  if (outAt === null) return null;
  return Math.max(0, Math.floor((Date.parse(outAt) - Date.parse(inAt)) / MINUTE_MS) - breakMin);
}
