/* eslint-disable @typescript-eslint/explicit-function-return-type -- a table's type is inferred from its column builders. */
import type { Instant } from "@staff-payroll/labour-law/calendar";
import { sql } from "drizzle-orm";
import { customType, integer, uuid } from "drizzle-orm/pg-core";

export const INSTANT_TYPE = "timestamp with time zone";

/** No column defaults to the database's time: the server's clock stamps everything. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => INSTANT_TYPE,
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => Date.parse(value),
});

export const generatedId = () => uuid().primaryKey().defaultRandom();

/** What `If-Match` is compared with. Every update raises it. */
export const version = () =>
  integer()
    .notNull()
    .default(sql`1`)
    .$onUpdate(() => sql`version + 1`);
