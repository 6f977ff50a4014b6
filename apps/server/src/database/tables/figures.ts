import type { AddedFigures } from "@staff-payroll/labour-law/figures";
import { integer, jsonb, pgTable } from "drizzle-orm/pg-core";

/** What the operator has added to the figures of this release, one addition a row. Later rows win. */
export const addedFigures = pgTable("added_figures", {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  added: jsonb().$type<AddedFigures>().notNull(),
});
