import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";

import { type Database, type Db, DRIZZLE_OPTIONS } from "./database";
import { applyMigrations } from "./migrations";

const CONNECT_WITHIN_MS = 10_000;
const RELISTEN_AFTER_MS = 1000;
/** Left to the system, a host that vanished without a word would go unnoticed for two hours. */
const PROBE_AFTER_MS = 10_000;

/** A lost connection also fails the query that was using it, which is where it gets reported. */
function survive(): void {}

/**
 * Compiling a query takes some 50 ms, far longer than any of ours takes to run. Dates arrive as
 * text, so another style than ISO would swap their days and months.
 */
function applySettings(client: pg.ClientBase): unknown {
  return client.query("set jit = off; set datestyle = iso");
}

/** Kept for as long as its connection, since prepared queries are kept by it. */
const dbOfClient = new WeakMap<pg.PoolClient, Db>();

async function onOneConnection<Result>(
  pool: pg.Pool,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const db = dbOfClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  dbOfClient.set(client, db);
  try {
    return await work(db);
  } finally {
    client.release();
  }
}

/** Listens on a connection of its own, and on a new one whenever that is lost. */
function listenerOn(config: pg.ClientConfig, closed: AbortSignal): Database["listen"] {
  return async (channel, hear, onGap) => {
    async function connect(): Promise<void> {
      const client = new pg.Client(config).on("error", survive);
      client.on("notification", ({ payload = "" }) => hear(payload));
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      const end = (): void => void client.end();
      if (closed.aborted) return end();
      closed.addEventListener("abort", end);
      client.once("end", () => {
        closed.removeEventListener("abort", end);
        void reconnect();
      });
    }
    async function reconnect(): Promise<void> {
      await sleep(RELISTEN_AFTER_MS, undefined, { ref: false });
      if (!closed.aborted) connect().then(onGap, reconnect);
    }
    await connect();
  };
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const config = {
    connectionString,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_AFTER_MS,
  };
  const pool = new pg.Pool({ ...config, onConnect: applySettings })
    .on("error", survive)
    .on("connect", (client) => client.on("error", survive));
  await pool.query("select 1");

  const db: Db = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle's own keeps the connection for good when `begin` fails, as it does across a restart.
  db.transaction = (work, settings) =>
    onOneConnection(pool, (one) => one.transaction(work, settings));

  const closing = new AbortController();
  return {
    db,
    listen: listenerOn(config, closing.signal),
    migrate: (count) =>
      onOneConnection(pool, async (one) => {
        // Processes that start together take turns.
        await one.execute(sql`select pg_advisory_lock(0, 0)`);
        await applyMigrations(one, count).finally(() =>
          one.execute(sql`select pg_advisory_unlock(0, 0)`),
        );
      }),
    close: () => {
      closing.abort();
      return pool.end();
    },
  };
}
