import type { NoticeGroup, NoticeSubject } from "@staff-payroll/api/notices";
import type { Localized } from "@staff-payroll/labour-law/language";
import { bigint, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { generatedId, instant } from "../columns";
import { employees } from "./staff";
import { stores } from "./stores";

export const notices = pgTable(
  "notices",
  {
    id: generatedId(),
    position: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    /** Null for the owner. Not a user, so that an invitee finds their notices on joining. */
    employeeId: uuid().references(() => employees.id),
    group: text().$type<NoticeGroup>().notNull(),
    subject: text().$type<NoticeSubject>().notNull(),
    subjectId: text().notNull(),
    title: jsonb().$type<Localized>().notNull(),
    body: jsonb().$type<Localized>().notNull(),
    createdAt: instant().notNull(),
    seenAt: instant(),
  },
  (table) => [
    index().on(table.storeId, table.employeeId, table.position),
    index().on(table.storeId, table.subjectId),
  ],
);
export type NoticeRow = typeof notices.$inferSelect;
