import { sql } from "drizzle-orm";

import type { Db } from "./database";

/** Writes to one store take turns, which rules out every race between them at no cost to a small shop. */
export async function takeTurn(transaction: Db, storeOrUserId: string): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${storeOrUserId}, 0))`,
  );
}
