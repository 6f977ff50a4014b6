import { getAccount } from "@staff-payroll/api/accounts";
import { createStore, getStore, updateStore } from "@staff-payroll/api/stores";
import { expect, test } from "vitest";

import { openShop, STORE } from "../../__tests__/support/shop";
import { serverForFile } from "../../__tests__/support/use-server";

const server = await serverForFile();

async function shopToEdit() {
  const { owner, store } = await openShop(server);
  const params = { id: store.id };
  return {
    store,
    read: () => owner.call(getStore, { params }),
    edit: (body, headers?) => owner.ask(updateStore, { params, body, headers }),
    setBand: (headcountBand, bandFrom?) =>
      owner.call(updateStore, { params, body: { headcountBand, bandFrom } }),
  };
}

test("a store is created from typed input, with a radius of 100 m, and its maker owns it", async () => {
  const owner = await server.signIn();
  const typed = { name: " 달빛  분식 ", bizNumber: "１２３ 45 67891", lat: "37.5", payDay: "３１" };
  const store = await owner.call(createStore, { body: { ...STORE, ...typed, radiusM: undefined } });

  expect(store).toMatchObject({
    name: "달빛 분식",
    bizNumber: "1234567891",
    lat: 37.5,
    payDay: 31,
    radiusM: 100,
  });
  expect(await owner.call(getAccount)).toMatchObject({
    name: STORE.ownerName,
    memberships: [{ storeId: store.id, role: "owner" }],
  });
});

test.each([
  ["name", " "],
  ["bizNumber", "123-45-67890"],
  ["lat", 126.978],
  ["radiusM", 49],
  ["radiusM", 501],
  ["payDay", 0],
  ["payDay", 32],
  ["headcountBand", "five"],
])("%s of %j is refused by name, creating and changing nothing", async (field, value) => {
  const refusal = { status: 400, body: { fields: [{ field }] } };
  const newcomer = await server.signIn();
  const body = { ...STORE, [field]: value };
  expect(await newcomer.ask(createStore, { body })).toMatchObject(refusal);
  expect((await newcomer.call(getAccount)).memberships).toEqual([]);

  const { store, edit, read } = await shopToEdit();
  expect(await edit({ address: "새 주소", [field]: value })).toMatchObject(refusal);
  expect(await read()).toEqual(store);
});

test("a retried creation makes one store", async () => {
  const owner = await server.signIn();
  const create = () =>
    owner.call(createStore, { body: STORE, headers: { "idempotency-key": "k" } });
  const [first, second] = await Promise.all([create(), create()]);

  expect(second).toEqual(first);
  expect((await owner.call(getAccount)).memberships).toHaveLength(1);
});

test("an edit changes only what it names, and one from an old version gets 409", async () => {
  const { store, edit, read } = await shopToEdit();
  const asRead = { "if-match": `"${store.version}"` };
  await edit({ radiusM: 500 }, asRead);

  expect((await edit({ payDay: 25 }, asRead)).status).toBe(409);
  expect(await read()).toEqual({ ...store, radiusM: 500, version: store.version + 1 });
});

test("a band applies from Seoul's current month unless one is picked", async () => {
  const { setBand, read } = await shopToEdit();
  server.setNow("2027-02-01T00:30");
  expect(await setBand("fivePlus")).toMatchObject({
    headcountBand: "fivePlus",
    firstBand: "under5",
    bandChanges: [{ from: "2027-02", band: "fivePlus" }],
  });

  expect((await setBand("under5", "2027-04")).headcountBand).toBe("fivePlus");
  server.setNow("2027-04-01T00:00");
  expect((await read()).headcountBand).toBe("under5");
});

test("correcting an earlier month leaves later changes standing, and a change can be undone", async () => {
  const { setBand } = await shopToEdit();
  await setBand("fivePlus", "2026-10");
  await setBand("under5", "2026-12");

  expect((await setBand("fivePlus", "2026-08")).bandChanges).toEqual([
    { from: "2026-08", band: "fivePlus" },
    { from: "2026-10", band: "fivePlus" },
    { from: "2026-12", band: "under5" },
  ]);
  const undone = await setBand("fivePlus", "2026-12");
  expect(undone.bandChanges.map(({ from }) => from)).toEqual(["2026-08", "2026-10"]);
  expect(undone.headcountBand).toBe("fivePlus");
});
