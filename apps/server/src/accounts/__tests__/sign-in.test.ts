import { hash } from "node:crypto";

import {
  getAccount,
  requestCode,
  revokeSession,
  signOut,
  signOutOthers,
  verifyCode,
} from "@staff-payroll/api/accounts";
import {
  addEmployee,
  joinStore,
  listEmployees,
  reissueInvite,
  updateEmployee,
} from "@staff-payroll/api/staff";
import { expect, test } from "vitest";

import { clientOf } from "../../__tests__/support/client";
import { newPhone } from "../../__tests__/support/server";
import { openShop } from "../../__tests__/support/shop";
import { serverForFile } from "../../__tests__/support/use-server";

const server = await serverForFile();
const verify = (phone, code) => server.guest.ask(verifyCode, { body: { phone, code } });

async function codeFor(phone) {
  expect(await server.guest.call(requestCode, { body: { phone } })).toEqual({});
  return server.codes.get(phone);
}

test.each(["010-0000-9999", "+82 10-0000-9999", " ０１０ 0000 9999"])(
  "%s is read as one phone",
  async (typed) => {
    expect((await verify(typed, await codeFor("01000009999"))).body.account.phone).toBe(
      "01000009999",
    );
  },
);

test("a code works once, for five minutes and five tries", async () => {
  const phone = newPhone();
  const used = await codeFor(phone);
  expect([(await verify(phone, used)).status, (await verify(phone, used)).status]).toEqual([
    200, 400,
  ]);

  const guessed = await codeFor(phone);
  await Promise.all(
    Array.from({ length: 5 }, () => verify(phone, guessed === "000000" ? "111111" : "000000")),
  );
  expect((await verify(phone, guessed)).body.code).toBe("codeExpired");

  const late = await codeFor(phone);
  server.setNow("2027-01-06T09:05");
  expect((await verify(phone, late)).body.code).toBe("codeExpired");
});

test("codes to one phone are capped by the hour", async () => {
  const phone = newPhone();
  for (let sent = 0; sent < 10; sent++) await codeFor(phone);
  expect((await server.guest.ask(requestCode, { body: { phone } })).status).toBe(429);
  server.setNow("2027-01-06T10:00");
  await codeFor(phone);
});

test("signing out revokes sessions", async () => {
  const first = await server.signIn();
  const second = await server.signIn(first.phone);
  await second.call(signOutOthers);
  expect((await first.ask(getAccount)).status).toBe(401);
  await second.call(signOut);
  expect((await second.ask(getAccount)).status).toBe(401);
});

test("a token's digest ends that session alone, and cannot be used as the token", async () => {
  const leaving = await server.signIn();
  const staying = await server.signIn(leaving.phone);
  const tokenDigest = hash("sha256", leaving.token);
  expect((await clientOf(server.url, tokenDigest).ask(getAccount)).status).toBe(401);

  await server.guest.call(revokeSession, { body: { tokenDigest } });
  expect((await leaving.ask(getAccount)).status).toBe(401);
  expect((await staying.ask(getAccount)).status).toBe(200);
});

test("an invite works once, for its phone, for seven days", async () => {
  const { owner, invite } = await openShop(server);
  const { id, phone, inviteCode } = await invite();
  const join = (person, code) => person.ask(joinStore, { body: { code } });
  const invitee = await server.signIn(phone);
  expect((await join(await server.signIn(), inviteCode)).status).toBe(403);

  server.setNow("2027-01-13T09:00");
  expect((await join(invitee, inviteCode)).body.message).toBe("Code expired, ask your owner");
  const fresh = (await owner.call(reissueInvite, { params: { id } })).inviteCode;
  expect((await join(invitee, ` ${fresh.toLowerCase()} `)).body.role).toBe("employee");
  expect((await join(invitee, fresh)).status).toBe(403);
});

test("a repeated key gets the first answer, and a stale version gets 409", async () => {
  const { owner } = await openShop(server);
  const request = {
    body: { name: "이알바", phone: newPhone() },
    headers: { "idempotency-key": "once" },
  };
  const [first, second] = await Promise.all([
    owner.call(addEmployee, request),
    owner.call(addEmployee, request),
  ]);
  expect(second).toEqual(first);
  expect(await owner.call(listEmployees)).toHaveLength(1);

  const rename = (name) =>
    owner.ask(updateEmployee, {
      params: { id: first.id },
      body: { name },
      headers: { "if-match": `"${first.version}"` },
    });
  expect([(await rename("하나")).status, (await rename("둘")).status]).toEqual([200, 409]);
});
