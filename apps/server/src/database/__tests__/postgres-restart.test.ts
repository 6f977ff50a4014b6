import { getHealth } from "@staff-payroll/api/health";
import { expect, onTestFinished, test } from "vitest";

import { findPostgres, NO_POSTGRES, startCluster } from "../../../../../scripts/postgres";
import { serveCommand, startWebhook } from "../../__tests__/support/command";
import { openApp } from "../../__tests__/support/open-app";
import { openShop } from "../../__tests__/support/shop";
import { keepWriting, slotRecordIds } from "../../__tests__/support/steady-writes";
import { eventually } from "../../__tests__/support/wait";

const RESTARTS = Number(process.env.RESTARTS ?? 2);

test("the server rides out fast and immediate restarts of PostgreSQL", async ({ skip }) => {
  const cluster = await startCluster(findPostgres() ?? skip(NO_POSTGRES));
  onTestFinished(cluster.remove);
  const server = await serveCommand(await startWebhook(), { DATABASE_URL: cluster.url });
  const { owner, invite } = await openShop(server);
  const worker = await invite();
  const app = await openApp(server.url, owner);
  const writes = keepWriting(owner, worker);

  async function writesGoOn() {
    const soFar = writes.acknowledged.length;
    await eventually(() => expect(writes.acknowledged.length).toBeGreaterThan(soFar + 10));
  }

  for (let restart = 0; restart < RESTARTS; restart++) {
    await writesGoOn();
    await cluster.stop(restart % 2 === 0 ? "fast" : "immediate");
    expect(await server.guest.ask(getHealth)).toMatchObject({
      status: 503,
      body: { code: "unavailable" },
    });
    await cluster.start();
    // "ready" tells an open app to read again whatever it missed.
    await app.hears("ready");
    await app.hears("changed");
  }
  await writesGoOn();
  await writes.stop();

  expect([...writes.statuses].sort()).toEqual([200, 503]);
  expect(await slotRecordIds(owner, worker)).toEqual(writes.acknowledged.sort());
  expect(await server.stop("SIGTERM")).toEqual([0, null]);
  expect(server.printed()).not.toContain(owner.token);
}, 300_000);
