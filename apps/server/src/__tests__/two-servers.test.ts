import { once } from "node:events";

import { getPayroll } from "@staff-payroll/api/payroll";
import { listPayslips } from "@staff-payroll/api/payslips";
import { expect, onTestFinished, test, vi } from "vitest";
import WebSocket from "ws";

import { openPostgres } from "../database/postgres";
import { clientOf } from "./support/client";
import { putUnderContract } from "./support/contracts";
import { createPostgresDatabase } from "./support/database";
import { startServer } from "./support/server";
import { openShop, termsFrom } from "./support/shop";

test.runIf(process.env.TEST_DATABASE_URL)(
  "two servers on one PostgreSQL share sign-ins, drafts and live events, and outlast lost connections",
  async () => {
    const { url, drop } = await createPostgresDatabase();
    const start = async () =>
      startServer({ database: await openPostgres(url), logLevel: "silent" });
    const [one, other] = await Promise.all([start(), start()]);
    onTestFinished(() => Promise.all([one.stop(), other.stop()]).then(drop));

    const { owner, hire, invite } = await openShop(one);
    await putUnderContract(owner, await hire(), termsFrom("2026-12-01"));
    const elsewhere = clientOf(other.url, owner.token);
    await Promise.all(
      [owner, elsewhere].map(({ call }) => call(getPayroll, { query: { month: "2026-12" } })),
    );
    expect(await elsewhere.call(listPayslips)).toHaveLength(1);

    const socket = new WebSocket(`${other.url.replace("http", "ws")}/api/live`);
    const events = [];
    socket.on("message", (message) => events.push(JSON.parse(message).type));
    const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 200 });
    const hears = async (type) => {
      await eventually(() => expect(events).toContain(type));
      events.length = 0;
    };
    await once(socket, "open");
    socket.send(JSON.stringify({ token: owner.token }));
    await hears("ready");

    await one.db.execute(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()",
    );
    await hears("ready");
    await eventually(invite);
    await hears("changed");
    socket.terminate();
  },
);
