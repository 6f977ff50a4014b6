import { sql } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";

import { ROUTES } from "../app";
import { rowsOf } from "../database/database";
import { tablesInOrder } from "../operator/backup";
import { goodRequests } from "./support/good-requests";
import { iso } from "./support/server";
import { serverForFile } from "./support/use-server";

const server = await serverForFile();

/**
 * A refusal counts against a code's tries and the caps on attempts. It may store nothing else: any
 * committed write gives a row a new `xmin`, which is far quicker to compare than the row.
 */
const markOf = (table) => (table === "sign_in_codes" ? "code_hash || expires_at" : "xmin::text");
const rowsIn = (table) =>
  `select '${table}' as name, count(*), sum(hashtext(${markOf(table)})) from "${table}"`;
const tables = (await tablesInOrder(server.db)).filter((table) => table !== "attempts");
const fingerprint = () => rowsOf(server.db, sql.raw(tables.map(rowsIn).join(" union all ")));

const BAD_VALUES = [
  ...[undefined, null, true, [], [null], [{}], {}, -1, 0.5, 2 ** 31, 1e308],
  ...["", "\0", "\ud800", "'; --", "가".repeat(1000), "24:01"],
  ...["2027-02-30", "0000-01-01", "1900-01", "1900-01-01", "2099-12-31", "2099-12"],
  ...[iso("1900-01-02T00:00"), iso("2099-12-31T23:59"), "00000000-0000-4000-8000-000000000000"],
];
const OVERSIZED_VALUES = ["9".repeat(300_001), Array(4001).fill({})];
const HEADERS =
  "authorization x-store-id idempotency-key if-match accept-language content-type".split(" ");

/** The place of each value in a request's part, however deep. */
const placesIn = (part) =>
  Object.entries(part ?? {}).flatMap(([key, value]) => [
    [key],
    ...(typeof value === "object" ? placesIn(value).map((place) => [key, ...place]) : []),
  ]);

function replace(whole, [key, ...rest], value) {
  const copy = structuredClone(whole);
  copy[key] = rest.length > 0 ? replace(copy[key], rest, value) : value;
  return copy;
}

/** Sends the good request with some parts changed, and checks what holds for every answer. */
function senderOf(endpoint, { person, request }) {
  let before;
  return async (changes) => {
    before ??= await fingerprint();
    const { status } = await person.ask(endpoint, { ...request, ...changes });
    const sent = JSON.stringify(changes).slice(0, 400);
    expect(status, sent).toBeLessThan(500);
    if (status === 200) before = undefined;
    else expect(await fingerprint(), sent).toEqual(before);
    return status;
  };
}

const endpoints = ROUTES.map(({ endpoint }) => endpoint);
const shared = await goodRequests(server);
/** A write that gets through may change what the routes after it see, so each has its own shop. */
const goodFor = async (endpoint) =>
  (endpoint.mode === "read" ? shared : await goodRequests(server)).goodRequest(endpoint);

test.each(endpoints)(
  "$method $path never fails, or half writes, on bad input",
  async (endpoint) => {
    const good = await goodFor(endpoint);
    const send = senderOf(endpoint, good);

    expect(await send({ headers: { "x-padding": "a".repeat(17_000) } })).toBe(431);
    expect(await send({ query: { padding: "a".repeat(17_000) } })).toBe(431);
    if (endpoint.method !== "GET") {
      expect(await send({ body: "a".repeat(2 ** 20) })).toBe(413);
      expect(await send({ rawBody: '{"cut":' })).toBe(400);
    }
    if (endpoint.params) {
      for (const id of ["\0", "a".repeat(8000)])
        expect(await send({ params: { id } })).not.toBe(200);
    }
    if (endpoint.body) {
      await send({ rawBody: "[".repeat(20_000) + "]".repeat(20_000) });
      for (const field of Object.keys(good.request.body)) {
        for (const value of OVERSIZED_VALUES) {
          const body = { ...good.request.body, [field]: value };
          expect(await send({ body }), field).toBeGreaterThanOrEqual(400);
        }
      }
    }
    for (const field of Object.keys(endpoint.query?.shape ?? {})) {
      const query = new URLSearchParams({ ...good.request.query, [field]: "9".repeat(8000) });
      expect(await send({ query }), field).toBe(400);
      query.append(field, "twice");
      expect(await send({ query }), field).toBe(400);
    }

    const part = endpoint.body ? "body" : "query";
    const places = placesIn(good.request[part]);
    if (places.length > 0) {
      const pairs = fc.tuple(fc.constantFrom(...places), fc.constantFrom(...BAD_VALUES));
      for (const [place, value] of fc.sample(pairs, { seed: 1, numRuns: 30 }))
        await send({ [part]: replace(good.request[part], place, value) });
    }

    for (const name of HEADERS) await send({ headers: { [name]: "ÿ, ".repeat(2000) } });
    await send({ headers: { "x-forwarded-for": "not an address" }, query: "%=%ff&__proto__=1" });
  },
);
