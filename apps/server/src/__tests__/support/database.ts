import { randomUUID } from "node:crypto";

import pg from "pg";

import { openInMemory } from "../../database/embedded";
import { openPostgres } from "../../database/postgres";

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement);
  await client.end();
}

/** An empty database of its own on the PostgreSQL server in TEST_DATABASE_URL. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function openTestDatabase() {
  if (!process.env.TEST_DATABASE_URL) return openInMemory();
  const { url, drop } = await createPostgresDatabase();
  const database = await openPostgres(url);
  return { ...database, close: () => database.close().then(drop) };
}
