import { index, integer, pgTable, text, unique } from "drizzle-orm/pg-core";

import { generatedId, instant, version } from "../columns";
import { ofEmployee } from "./staff";

export const payslips = pgTable(
  "payslips",
  {
    id: generatedId(),
    ...ofEmployee(),
    month: text().notNull(),
    revision: integer().notNull(),
    status: text({ enum: ["draft", "final", "sent"] }).notNull(),
    sentAt: instant(),
    version: version(),
  },
  (table) => [
    unique().on(table.employeeId, table.month, table.revision),
    index().on(table.storeId, table.month),
  ],
);
export type PayslipRow = typeof payslips.$inferSelect;
