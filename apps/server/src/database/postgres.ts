import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

import { type Database, DRIZZLE_OPTIONS, MIGRATIONS } from "./database";

export async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString });
  const db = drizzle(pool, DRIZZLE_OPTIONS);
  await migrate(db, MIGRATIONS);
  const listener = new pg.Client({ connectionString });
  await listener.connect();
  return {
    db,
    listen: async (channel, hear) => {
      listener.on("notification", ({ payload = "" }) => hear(payload));
      await listener.query(`listen ${pg.escapeIdentifier(channel)}`);
    },
    close: async () => {
      await listener.end();
      await pool.end();
    },
  };
}
