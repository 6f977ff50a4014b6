import { type GetColumnData, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { INSTANT_TYPE } from "./columns";

type Field = PgColumn | SQL<boolean>;

type RowOf<Columns extends Record<string, Field>> = {
  [Name in keyof Columns]: Columns[Name] extends PgColumn ? GetColumnData<Columns[Name]> : boolean;
};

function valuesOf(field: Field): SQL {
  return "getSQLType" in field && field.getSQLType() === INSTANT_TYPE
    ? sql`array_agg((date_part('epoch', ${field}) * 1000)::bigint)`
    : sql`array_agg(${field})`;
}

/**
 * Selects every matching row as one value, in no set order. For dozens of rows or more it is several
 * times as quick, because the drivers spend more on each cell than the database does.
 */
export function packed<Columns extends Record<string, Field>>(
  columns: Columns,
): { rows: SQL<RowOf<Columns>[]> } {
  const names = Object.keys(columns);
  const unpack = (lists: (unknown[] | null)[]): RowOf<Columns>[] =>
    (lists[0] ?? []).map((_, index) => {
      const row: Record<string, unknown> = {};
      names.forEach((name, column) => (row[name] = lists[column]?.[index]));
      return row as RowOf<Columns>;
    });
  const lists = sql.join(Object.values(columns).map(valuesOf), sql`, `);
  return { rows: sql`json_build_array(${lists})`.mapWith(unpack) };
}
