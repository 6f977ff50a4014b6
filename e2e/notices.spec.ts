import { listNotices } from "@staff-payroll/api/notices";
import { addEmployee, joinStore } from "@staff-payroll/api/staff";
import { createStore } from "@staff-payroll/api/stores";

import { at, DEFAULT_NOW, newPhone } from "../apps/server/src/__tests__/support/server";
import { openShop, STORE } from "../apps/server/src/__tests__/support/shop";
import { notices } from "../apps/server/src/database/tables/notices";
import { expect, test } from "./support/fixtures";

/** Resolves once the server has accepted the page's live connection. */
async function reloadLive(page) {
  // Only from the commit on is a new socket sure to be the reloaded page's.
  await page.reload({ waitUntil: "commit" });
  await (await page.waitForEvent("websocket")).waitForEvent("framereceived");
}

test("a notice arrives live, counts on the bell, and is seen in the inbox", async ({
  server,
  phoneOf,
}) => {
  const shop = await openShop(server);
  const page = await phoneOf(shop.owner);
  await reloadLive(page);
  await shop.hire({ name: "박신입" });

  const toast = page.getByTestId("notice-toast");
  await expect(toast).toContainText("박신입");
  await toast.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Notifications, 1 new" }).click();

  await expect(page.getByRole("button", { name: /박신입.*Wed 6 Jan 09:00/ })).toContainText("New");
  await expect.poll(async () => (await shop.owner.call(listNotices))[0].seenAt).not.toBeNull();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Notifications", exact: true })).toBeVisible();
});

test("a notice from another store opens its record in that store", async ({ server, phoneOf }) => {
  const shop = await openShop(server);
  const page = await phoneOf(shop.owner);
  await shop.owner.call(createStore, { body: { ...STORE, name: "둘째 가게" } });
  await page.goto("/settings");
  await page.getByText("둘째 가게").click();
  await reloadLive(page);

  const headers = { "x-store-id": shop.store.id };
  const { phone, inviteCode, id } = await shop.owner.call(addEmployee, {
    headers,
    body: { name: "박신입", phone: newPhone() },
  });
  await (await server.signIn(phone)).call(joinStore, { body: { code: inviteCode } });
  await page.getByTestId("notice-toast").getByRole("button", { name: "박신입" }).click();

  await expect(page).toHaveURL(`/employees/${id}`);
  await expect
    .poll(async () => (await shop.owner.call(listNotices, { headers }))[0].seenAt)
    .not.toBeNull();
});

test("a schedule notice leads from the inbox to that date's tab", async ({ server, phoneOf }) => {
  const shop = await openShop(server);
  const worker = await shop.hire();
  const words = { ko: "근무표가 바뀌었어요", en: "Your shifts changed" };
  await server.db.insert(notices).values({
    employeeId: worker.id,
    storeId: shop.store.id,
    group: "schedule",
    subject: "schedule",
    subjectId: "2027-01-11",
    title: words,
    body: words,
    createdAt: at(DEFAULT_NOW),
  });
  const page = await phoneOf(worker);
  await page.getByRole("button", { name: "Notifications, 1 new" }).click();
  await page.getByRole("button", { name: words.en }).click();

  await expect(page).toHaveURL("/schedule?date=2027-01-11");
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Schedule");
});
