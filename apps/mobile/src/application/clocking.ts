import type { AttendanceRecord, clock, ClockDirection } from "@staff-payroll/api/attendance";
import { type ClockArea, type FixVerdict, judgeFix } from "@staff-payroll/api/clock-rules";
import type { RequestOf } from "@staff-payroll/api/endpoint";

import { type Fix, fixAgeMs } from "@/domain/location";
import type { RequestError } from "@/domain/request-error";

import type { PositionTracker } from "./position-tracker";
import type { WriteOutcome } from "./write-queue";

export type ClockOutcome =
  | { status: "clocked"; record: AttendanceRecord }
  | { status: "refused"; error: RequestError }
  /** Nothing was sent. What stood in the way may pass, so the screen reads it afresh. */
  | { status: "held" };

interface ClockingNeeds {
  area: ClockArea;
  tracker: PositionTracker;
  isOnline: boolean;
  send: (request: RequestOf<typeof clock>) => Promise<WriteOutcome<AttendanceRecord>>;
}

export function verdictOn(fix: Fix, area: ClockArea): FixVerdict {
  return judgeFix({ ...fix, fixAgeMs: fixAgeMs(fix) }, area);
}

/** The record that a clock-in or clock-out has made since `before`, if there is one. */
export function recordMadeBy(
  direction: ClockDirection,
  before: readonly AttendanceRecord[],
  after: readonly AttendanceRecord[],
): AttendanceRecord | undefined {
  return after.find(({ id, source, outAt }) => {
    const earlier = before.find((record) => record.id === id);
    return source === "gps" && (direction === "in" ? !earlier : earlier?.outAt === null && outAt);
  });
}

/** A position that the server would refuse never leaves the phone. */
export async function attemptClocking(
  direction: ClockDirection,
  { area, tracker, isOnline, send }: ClockingNeeds,
): Promise<ClockOutcome> {
  if (!isOnline) return { status: "held" };
  const whereabouts = await tracker.locate();
  if (whereabouts?.status !== "found" || verdictOn(whereabouts.fix, area).problem)
    return { status: "held" };

  const { fix } = whereabouts;
  const { lat, lng, accuracy, mocked } = fix;
  const outcome = await send({
    body: {
      direction,
      lat,
      lng,
      accuracy,
      mocked,
      // Read as the request leaves, which may be well after it has waited its turn.
      get fixAgeMs() {
        return fixAgeMs(fix);
      },
    },
  });
  if (outcome.status === "done") return { status: "clocked", record: outcome.reply };
  return outcome.status === "refused" ? outcome : { status: "held" };
}
