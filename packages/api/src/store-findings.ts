import { z } from "zod";

import { endpoint } from "./endpoint";
import { finding } from "./findings";

/** Where the owner puts a finding right. */
const remedy = z.discriminatedUnion("screen", [
  z.object({ screen: z.literal("newContract"), employeeId: z.string(), startDate: z.string() }),
  z.object({ screen: z.literal("contract"), id: z.string() }),
  z.object({ screen: z.literal("schedule"), date: z.string() }),
  z.object({ screen: z.literal("payroll"), month: z.string() }),
  z.object({ screen: z.literal("storeSettings") }),
]);
export type Remedy = z.infer<typeof remedy>;

const storeFinding = finding.extend({
  employeeName: z.string().nullable().describe("Null for a finding on the whole store."),
  urgent: z.boolean().describe("The law is being broken now, rather than at risk of it."),
  remedy,
});
export type StoreFindingReply = z.infer<typeof storeFinding>;

export const listStoreFindings = endpoint({
  method: "GET",
  path: "/guide/findings",
  summary: "The store's live legal findings, the urgent ones first",
  access: "owner",
  mode: "read",
  reply: z.array(storeFinding),
});
