import { requestCode } from "@staff-payroll/api/accounts";
import { getHealth } from "@staff-payroll/api/health";
import { expect, test } from "vitest";

import { newStorage, serveCommand, startWebhook } from "../../__tests__/support/command";
import { newPhone } from "../../__tests__/support/server";

/** Three codes an hour, and sixty requests a minute, from one address. */
const LOW_CAPS = { RATE_LIMIT_FACTOR: "0.05" };

async function serveWith(settings) {
  const storage = await newStorage();
  const { guest } = await serveCommand(await startWebhook(), {
    ...storage,
    ...LOW_CAPS,
    ...settings,
  });
  async function statusesOf(endpoint, forwardedFor, bodyOf?) {
    const statuses = [];
    for (const addresses of forwardedFor) {
      const headers = { "x-forwarded-for": addresses };
      statuses.push((await guest.ask(endpoint, { headers, body: bodyOf?.() })).status);
    }
    return statuses;
  }
  return {
    codes: (...from) => statusesOf(requestCode, from, () => ({ phone: newPhone() })),
    lastOfReads: async (from) => (await statusesOf(getHealth, from)).at(-1),
  };
}

const others = (count) => Array.from({ length: count }, (_, n) => `198.51.100.${n}`);

test("behind a trusted proxy, each client has caps of its own", async () => {
  const { codes, lastOfReads } = await serveWith({ TRUST_PROXY: "loopback" });
  expect(await codes(...Array(4).fill("192.0.2.1"))).toEqual([200, 200, 200, 429]);
  expect(await codes("192.0.2.2")).toEqual([200]);
  // The proxy adds the real address after whatever the client claimed.
  expect(await codes("192.0.2.3, 192.0.2.1")).toEqual([429]);
  expect(await codes(...[1, 2, 3, 4].map((n) => `2001:db8::${n}`))).toEqual([200, 200, 200, 429]);

  expect(await lastOfReads(Array(61).fill("192.0.2.4"))).toBe(429);
  expect(await lastOfReads(others(61))).toBe(200);
});

test.each([{}, { TRUST_PROXY: "203.0.113.0/24" }])(
  "with %j, a forged header gains nothing",
  async (settings) => {
    const { codes, lastOfReads } = await serveWith(settings);
    expect(await codes(...others(4))).toEqual([200, 200, 200, 429]);
    expect(await lastOfReads(others(61))).toBe(429);
  },
);
