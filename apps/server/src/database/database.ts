import { fileURLToPath } from "node:url";

import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** The database or an open transaction: queries are written the same for both. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** Hears `NOTIFY` on a channel, from this process or any other. */
  listen: (channel: string, hear: (payload: string) => void) => Promise<void>;
  close: () => Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

export const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL("../../migrations", import.meta.url)),
};

/** The row of a statement that cannot fail to return one. */
export function only<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("A statement returned no row.");
  return row;
}

export function groupByEmployee<Row extends { employeeId: string }>(
  rows: readonly Row[],
): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.employeeId);
    if (group) group.push(row);
    else groups.set(row.employeeId, [row]);
  }
  return groups;
}
