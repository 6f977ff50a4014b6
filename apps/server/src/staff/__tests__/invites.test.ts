import { getAccount } from "@staff-payroll/api/accounts";
import * as api from "@staff-payroll/api/staff";
import { expect, test } from "vitest";

import { newPhone } from "../../__tests__/support/server";
import { openShop } from "../../__tests__/support/shop";
import { serverForFile } from "../../__tests__/support/use-server";

const server = await serverForFile();
const join = (person, code) => person.ask(api.joinStore, { body: { code } });

async function invited() {
  const shop = await openShop(server);
  const employee = await shop.invite();
  return { ...shop, employee, person: await server.signIn(employee.phone) };
}

test("a code has six unmistakable characters, and is read however it is typed", async () => {
  const { owner, store, employee, person } = await invited();
  expect(employee.status).toBe("invited");
  expect(employee.inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  const typed = ` ${employee.inviteCode.toLowerCase().replace(/^.../, "$& ")}`;
  expect((await join(person, typed)).body).toMatchObject({ storeId: store.id, role: "employee" });
  expect(await owner.call(api.getEmployee, { params: employee })).toMatchObject({
    status: "active",
    inviteCode: null,
  });
});

test("a code lasts seven days to the minute, and a new one lasts seven more", async () => {
  const { owner, invite, employee, person } = await invited();
  const prompt = await invite();
  server.setNow("2027-01-13T08:59");
  expect((await join(await server.signIn(prompt.phone), prompt.inviteCode)).status).toBe(200);

  server.setNow("2027-01-13T09:00");
  expect(await join(person, employee.inviteCode)).toMatchObject({
    status: 409,
    body: { message: "Code expired, ask your owner" },
  });
  const renewed = await owner.call(api.reissueInvite, { params: employee });
  expect(renewed.inviteExpires).toBe("2027-01-20T00:00:00.000Z");
  expect((await join(person, employee.inviteCode)).body.code).toBe("inviteUnknown");
  expect((await join(person, renewed.inviteCode)).status).toBe(200);
});

test("a code works only for its phone, and once", async () => {
  const { owner, employee, person } = await invited();
  const stranger = await server.signIn();
  expect((await join(stranger, employee.inviteCode)).status).toBe(403);
  expect((await stranger.call(getAccount)).memberships).toEqual([]);

  const both = await Promise.all([1, 2].map(() => join(person, employee.inviteCode)));
  expect(both.map(({ status }) => status).sort()).toEqual([200, 403]);
  expect((await owner.ask(api.reissueInvite, { params: employee })).body.code).toBe(
    "alreadyJoined",
  );
});

test("a corrected number gets a new code, and the mistaken one's stops working", async () => {
  const { owner, employee, person } = await invited();
  const phone = newPhone();
  const { inviteCode } = await owner.call(api.updateEmployee, {
    params: employee,
    body: { phone },
  });
  expect((await join(person, employee.inviteCode)).status).toBe(403);
  expect((await join(await server.signIn(phone), inviteCode)).status).toBe(200);
});

test("someone who left before joining can still join to read their papers, until archived", async () => {
  const { owner, invite, employee, person } = await invited();
  const mistake = await invite();
  for (const params of [employee, mistake])
    await owner.call(api.updateEmployee, { params, body: { endDate: "2027-01-05" } });
  await owner.call(api.archiveEmployee, { params: mistake });

  expect((await join(person, employee.inviteCode)).body.role).toBe("leaver");
  const refused = await join(await server.signIn(mistake.phone), mistake.inviteCode);
  expect(refused.body.code).toBe("inviteExpired");
});

test("after ten tries in an hour even the right code must wait", async () => {
  const { employee, person } = await invited();
  const wrong = employee.inviteCode === "222222" ? "333333" : "222222";
  for (let tried = 0; tried < 10; tried++) expect((await join(person, wrong)).status).toBe(403);
  expect((await join(person, employee.inviteCode)).status).toBe(429);
  server.setNow("2027-01-06T10:00");
  expect((await join(person, employee.inviteCode)).status).toBe(200);
});
