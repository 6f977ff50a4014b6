import type { ContractDay } from "@staff-payroll/labour-law/terms";
import type { PayType, Weekday } from "@staff-payroll/labour-law/vocabulary";
import { boolean, date, index, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { generatedId, instant, version } from "../columns";
import { ofEmployee } from "./staff";

/** An exclusion constraint, in the migrations, refuses two signed contracts in force on one date. */
export const contracts = pgTable(
  "contracts",
  {
    id: generatedId(),
    ...ofEmployee(),
    status: text({ enum: ["draft", "sent", "signed", "void"] }).notNull(),
    startDate: date().notNull(),
    endDate: date(),
    /** The day from which a later contract took over. A void contract still prices the days before. */
    replacedFrom: date(),
    payType: text().$type<PayType>().notNull(),
    wage: integer().notNull(),
    weeklyHoliday: text().$type<Weekday>().notNull(),
    days: jsonb().$type<ContractDay[]>().notNull(),
    duties: text().notNull(),
    breakWaived: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    sentAt: instant(),
    signedAt: instant(),
    version: version(),
  },
  (table) => [index().on(table.storeId), index().on(table.employeeId)],
);
export type ContractRow = typeof contracts.$inferSelect;
