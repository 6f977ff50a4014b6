import { z } from "zod";

import { LONGEST_REASON, recordedTimes, statedBreak } from "./attendance";
import { endpoint } from "./endpoint";
import { id, idParams, instant, text } from "./fields";

export const CORRECTION_STATUSES = ["pending", "approved", "rejected"] as const;

export const CORRECTIONS_LISTED = 500;

const correction = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  attendanceId: z.string().nullable().describe("For a missing record, null until it is approved."),
  workDate: z.string(),
  before: recordedTimes
    .nullable()
    .describe(
      "The record as it stands, or as it stood at the decision. Null for a missing record.",
    ),
  reqIn: z.string(),
  reqOut: z.string().nullable().describe("Null leaves the clock-out to the Clock screen."),
  breakMin: z.number().nullable().describe("Null while there is no `reqOut`."),
  breakAt: z.string().nullable(),
  reason: z.string(),
  status: z.enum(CORRECTION_STATUSES),
  note: z.string().nullable(),
  createdAt: z.string(),
  decidedAt: z.string().nullable(),
  version: z.number(),
});
export type Correction = z.infer<typeof correction>;

export const listCorrections = endpoint({
  method: "GET",
  path: "/corrections",
  summary: "Requests, pending first, then newest: the store's for the owner, their own for staff",
  access: "party",
  mode: "read",
  query: z.object({ status: z.enum(CORRECTION_STATUSES).optional() }),
  reply: z.array(correction),
});

export const getCorrection = endpoint({
  method: "GET",
  path: "/corrections/:id",
  summary: "One request",
  access: "party",
  mode: "read",
  names: { id: "correction" },
  params: idParams,
  reply: correction,
});

export const correctionReason = text(LONGEST_REASON, 5);

export const requestCorrection = endpoint({
  method: "POST",
  path: "/corrections",
  summary: "Ask the owner to change a record, or to add one that is missing",
  access: "worker",
  mode: "queued",
  names: { attendanceId: "attendance" },
  body: z.object({
    attendanceId: id.nullish().describe("Left out for a missing record."),
    reqIn: instant,
    reqOut: instant.nullish().describe("Left out, the clock-out stays as it is."),
    ...statedBreak,
    reason: correctionReason,
  }),
  reply: correction,
});

export const decideCorrection = endpoint({
  method: "POST",
  path: "/corrections/:id/decide",
  summary: "Approve a request, which changes the record, or reject it",
  access: "owner",
  mode: "queued",
  names: { id: "correction" },
  params: idParams,
  body: z.object({
    decision: z.enum(["approve", "reject"]),
    note: text(LONGEST_REASON, 0).nullish(),
  }),
  reply: correction,
});
