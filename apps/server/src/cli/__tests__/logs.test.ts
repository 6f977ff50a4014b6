import { once } from "node:events";

import { requestCode, verifyCode } from "@staff-payroll/api/accounts";
import { clock } from "@staff-payroll/api/attendance";
import { getWeather } from "@staff-payroll/api/weather";
import { expect, test } from "vitest";

import { clocking } from "../../__tests__/support/attendance";
import { newStorage, serveCommand, startWebhook } from "../../__tests__/support/command";
import { openApp } from "../../__tests__/support/open-app";
import { openShop } from "../../__tests__/support/shop";
import { openStorage } from "../../operator/storage";

const [NO_CODE, NO_ACCOUNT, NO_SMS] = ["01077770001", "01077770002", "01077770003"];

/** The database's errors for these quote the whole of the failing row. */
const FAULTS = [
  `alter table sign_in_codes add check (phone <> '${NO_CODE}')`,
  `alter table users add check (phone <> '${NO_ACCOUNT}')`,
  "alter table attendance add check (false)",
];

test("the log holds no code, token, phone number or coordinate, whatever fails", async () => {
  const [webhook, storage] = [await startWebhook(), await newStorage()];
  const database = await openStorage(storage);
  for (const fault of FAULTS) await database.db.execute(fault);
  await database.close();
  const server = await serveCommand(webhook, {
    ...storage,
    CODE_WEBHOOK_URL: `${webhook.url}?key=hunter2`,
    WEATHER_URL: `${webhook.url}weather?key=hunter2`,
  });
  const statusOfCode = async (phone) =>
    (await server.guest.ask(requestCode, { body: { phone } })).status;

  const { owner, store, hire } = await openShop(server);
  const worker = await hire();
  expect((await worker.ask(clock, clocking("in"))).status).toBe(500);
  expect(await statusOfCode(NO_CODE)).toBe(500);
  await statusOfCode(NO_ACCOUNT);
  const body = { phone: NO_ACCOUNT, code: webhook.codes.get(NO_ACCOUNT) };
  expect((await server.guest.ask(verifyCode, { body })).status).toBe(500);

  const codes = [...webhook.codes.values()];
  for (const answer of [
    (response, request) => response.writeHead(500).end(request),
    (response) => response.destroy(),
    (response) => response.writeHead(307, { location: webhook.url }).end(),
  ]) {
    webhook.answer = answer;
    expect(await statusOfCode(NO_SMS)).toBe(502);
    expect((await owner.ask(getWeather, { params: store })).status).toBe(404);
    codes.push(webhook.codes.get(NO_SMS));
  }

  const { socket } = await openApp(server.url, worker);
  socket.send(worker.token.repeat(100));
  await once(socket, "close");
  await server.stop("SIGTERM");

  const log = server.printed().replaceAll(/"(time|pid)":\d+|"hostname":".*?"/g, "");
  expect(log.match(/Request failed/g)).toHaveLength(3);
  expect(log.match(/A sign-in code could not be sent/g)).toHaveLength(3);
  expect(log.match(/Weather failed/g)).toHaveLength(3);
  expect(log).not.toMatch(/010\d{8}|37\.5|126\.9|hunter2/);
  for (const code of codes) expect(log).not.toMatch(new RegExp(`(?<![\\d:])${code}`));
  for (const { token } of [owner, worker]) expect(log).not.toContain(token);
});
