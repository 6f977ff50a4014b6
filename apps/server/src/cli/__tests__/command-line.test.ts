import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { json } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { requestCode, verifyCode } from "@staff-payroll/api/accounts";
import { getContractDocument } from "@staff-payroll/api/contracts";
import { listLegalRates } from "@staff-payroll/api/pay";
import { addEmployee, listEmployees } from "@staff-payroll/api/staff";
import { createStore } from "@staff-payroll/api/stores";
import { expect, onTestFinished, test } from "vitest";

import { clientOf } from "../../__tests__/support/client";
import { offerContract } from "../../__tests__/support/contracts";
import { createPostgresDatabase } from "../../__tests__/support/database";
import { newPhone } from "../../__tests__/support/server";
import { STORE, termsFrom } from "../../__tests__/support/shop";

// The built command, which `npm test` builds first.
const COMMAND = fileURLToPath(new URL("../../../dist/main.mjs", import.meta.url));
const KILLS = Number(process.env.KILLS ?? 2);

const run = (env, ...words) =>
  promisify(execFile)(process.execPath, [COMMAND, ...words], { env, timeout: 120_000 });

function newFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), "payroll-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function newStorage() {
  if (!process.env.TEST_DATABASE_URL) return { DATA_DIR: newFolder() };
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  return { DATABASE_URL: url };
}

async function serve(env) {
  const child = spawn(process.execPath, [COMMAND, "serve"], {
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const stop = (signal) => (child.kill(signal), exited);
  onTestFinished(() => stop("SIGKILL"));
  for await (const printed of child.stdout.iterator({ destroyOnReturn: false })) {
    const url = /serving at (\S+)/.exec(printed)?.[1];
    if (url) return { url, stop };
  }
  throw new Error("The server did not start.");
}

test.each([
  ["CODE_WEBHOOK_URL", {}],
  ["PORT", { CODE_WEBHOOK_URL: "http://127.0.0.1/", PORT: "eighty" }],
])("a wrong %s stops the server at start, by name", async (name, env) => {
  await expect(run(env, "serve")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(`^${name}: `),
  });
});

test("a shop survives being killed in mid-write, and comes back whole from a backup", async () => {
  let code;
  const webhook = createServer(async (request, response) => {
    ({ code } = await json(request));
    response.end();
  });
  await once(webhook.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void webhook.close());
  const shared = {
    PORT: "0",
    RATE_LIMIT_FACTOR: "100",
    CODE_WEBHOOK_URL: `http://127.0.0.1:${webhook.address().port}/`,
  };
  const env = { ...shared, ...(await newStorage()) };

  let server = await serve(env);
  const phone = newPhone();
  await clientOf(server.url).call(requestCode, { body: { phone } });
  const { token } = await clientOf(server.url).call(verifyCode, { body: { phone, code } });
  const owner = () => clientOf(server.url, token);
  await owner().call(createStore, { body: STORE });
  if (env.DATA_DIR) await expect(run(env, "serve")).rejects.toThrow("in use by another");

  const phones = [];
  const add = (phone) =>
    owner().call(addEmployee, {
      body: { name: "이알바", phone },
      headers: { "idempotency-key": phone },
    });
  for (let kill = 0; kill < KILLS; kill++) {
    const batch = Array.from({ length: 10 }, newPhone);
    phones.push(...batch);
    const writes = batch.map(add);
    await Promise.race(writes);
    const [outcomes] = await Promise.all([Promise.allSettled(writes), server.stop("SIGKILL")]);
    server = await serve(env);
    // Only writes that got no answer are sent again, as the app's queue does.
    await Promise.all(batch.filter((_, index) => outcomes[index].status === "rejected").map(add));
  }
  const staff = await owner().call(listEmployees);
  expect(staff.map((employee) => employee.phone).sort()).toEqual(phones);

  await run(env, "figures", "minimum-wage", "2028", "11,100");
  expect((await owner().call(listLegalRates)).at(-1)).toMatchObject({
    year: 2028,
    minHourly: 11_100,
  });

  const params = await offerContract(owner(), staff[0], termsFrom("2027-01-04"));
  const document = await owner().call(getContractDocument, { params });
  const file = path.join(newFolder(), "shop.backup");
  await run(env, "backup", file);
  expect(await server.stop("SIGTERM")).toEqual([0, null]);

  const restored = { ...shared, ...(await newStorage()) };
  await run(restored, "restore", file);
  await expect(run(restored, "restore", file)).rejects.toThrow("never overwrites");
  server = await serve(restored);
  expect(await owner().call(getContractDocument, { params })).toBe(document);
  await offerContract(owner(), staff[1], termsFrom("2027-01-04"));
}, 600_000);
