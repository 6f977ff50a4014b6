import AxeBuilder from "@axe-core/playwright";
import { getAccount } from "@staff-payroll/api/accounts";
import { getStore, updateStore } from "@staff-payroll/api/stores";

import { enterRecord } from "../apps/server/src/__tests__/support/attendance";
import { newPhone } from "../apps/server/src/__tests__/support/server";
import { putOnSchedule, shiftFor } from "../apps/server/src/__tests__/support/shifts";
import { openShop, STORE } from "../apps/server/src/__tests__/support/shop";
import { expect, test } from "./support/fixtures";

const button = (scope, name) => scope.getByRole("button", { name, exact: true });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const title = (page) => page.getByRole("heading", { level: 1 });
const tabs = (page) => page.getByRole("tablist").getByRole("tab");
const storeNow = ({ owner, store }) => owner.call(getStore, { params: { id: store.id } });

test("a new owner signs in and creates a store", async ({ server, phoneOf }) => {
  const phone = newPhone();
  const page = await phoneOf(null);
  await field(page, "Phone number").fill("02-123");
  await button(page, "Send code").click();
  await expect(page.getByText("Enter a Korean mobile number")).toBeVisible();
  await field(page, "Phone number").fill(`+82 ${phone.slice(1)}`);
  await button(page, "Send code").click();

  await expect(field(page, "Code")).toBeFocused();
  const code = server.codes.get(phone);
  await expect(page.getByText(code)).toHaveCount(0);
  await field(page, "Code").fill(code === "000000" ? "111111" : "000000");
  await button(page, "Sign in").click();
  await expect(field(page, "Code")).toHaveAccessibleDescription("That is not the code.");
  await expect(page.getByText("That is not the code.", { exact: true })).toHaveCount(2);
  await field(page, "Code").fill(code);
  await button(page, "Sign in").click();

  await page.getByRole("button", { name: "Create store" }).click();
  await field(page, "Store name").fill(" 달빛  분식 ");
  await field(page, "Owner's name").fill("金사장");
  await field(page, "Business number").fill("123-45-67890");
  await field(page, "Address").fill(STORE.address);
  await button(page, "Use my current location").click();
  await expect(page.getByText("accurate to about 10 m")).toBeVisible();
  await field(page, "Pay day").fill("２５");
  await page.getByRole("radio", { name: "5 or more" }).click();
  await button(page, "Create store").click();
  await expect(field(page, "Business number")).toBeFocused();
  await expect(field(page, "Business number")).toHaveAccessibleDescription(/No business has/);
  await field(page, "Business number").fill(STORE.bizNumber);
  await button(page, "Create store").click();

  await expect(tabs(page)).toHaveText([/Home/, /Staff/, /Schedule/, /Payroll/, /Guide/]);
  const owner = await server.signIn(phone);
  const [{ storeId }] = (await owner.call(getAccount)).memberships;
  expect(await storeNow({ owner, store: { id: storeId } })).toMatchObject({
    name: "달빛 분식",
    ownerName: "金사장",
    lat: STORE.lat,
    lng: STORE.lng,
    radiusM: 100,
    payDay: 25,
    headcountBand: "fivePlus",
  });
});

test("an invitee is told of an expired code, and joins with a live one", async ({
  server,
  phoneOf,
}) => {
  const { phone, inviteCode } = await (await openShop(server)).invite();
  const page = await phoneOf({ phone });
  await page.getByRole("button", { name: "Join with invite code" }).click();
  await field(page, "Invite code").fill(inviteCode.toLowerCase().replace(/^.../, "$& "));

  server.setNow("2027-01-14T09:00");
  await button(page, "Join").click();
  await expect(page.getByRole("alert")).toContainText("Code expired, ask your owner");

  server.setNow("2027-01-07T09:00");
  await button(page, "Join").click();
  await expect(page).toHaveURL("/clock");
  await expect(tabs(page)).toHaveText([/Clock/, /Schedule/, /Pay/, /Guide/]);
});

test("a link opens only for those it is meant for, and has a way back", async ({
  server,
  phoneOf,
}) => {
  const shop = await openShop(server);
  await expect(await phoneOf(null, { path: "/settings" })).toHaveURL("/sign-in");

  const manager = await phoneOf(await shop.hire({ isManager: true }));
  for (const path of ["/stores/edit", "/payroll", "/staff"]) {
    await manager.goto(path);
    await expect(manager).toHaveURL("/");
    await expect(tabs(manager)).toHaveText([/Home/, /Clock/, /Schedule/, /Pay/, /Guide/]);
  }

  const owner = await phoneOf(shop.owner, { path: "/stores/edit" });
  await expect(field(owner, "Store name")).toHaveValue(STORE.name);
  await button(owner, "Back").click();
  await expect(owner).toHaveURL("/");

  const newcomer = await phoneOf({ phone: newPhone() }, { path: "/join" });
  await button(newcomer, "Back").click();
  await expect(newcomer).toHaveURL("/welcome");
});

test("a band change applies from the chosen month, and other edits leave it alone", async ({
  server,
  phoneOf,
}) => {
  const shop = await openShop(server);
  const page = await phoneOf(shop.owner, { path: "/settings" });
  await button(page, "Edit store").click();
  await page.getByRole("radio", { name: "5 or more" }).click();
  await expect(page.getByText("January 2027")).toBeVisible();
  await button(page, "Next month").click();
  await button(page, "Save").click();
  await expect(title(page)).toHaveText("Settings");

  await button(page, "Edit store").click();
  await expect(page.getByText("From February 2027")).toBeVisible();
  await field(page, "Clock radius").fill("250");
  await button(page, "Save").click();
  await expect(title(page)).toHaveText("Settings");
  expect(await storeNow(shop)).toMatchObject({
    radiusM: 250,
    headcountBand: "under5",
    bandChanges: [{ from: "2027-02", band: "fivePlus" }],
  });
});

test("typed input survives going back and another device's edit", async ({ server, phoneOf }) => {
  const shop = await openShop(server);
  const editElsewhere = (body) =>
    shop.owner.call(updateStore, { params: { id: shop.store.id }, body });
  const page = await phoneOf(shop.owner, { path: "/settings" });
  await button(page, "Edit store").click();
  await expect(field(page, "Pay day")).toHaveValue("10");
  await editElsewhere({ payDay: 20 });
  await expect(field(page, "Pay day")).toHaveValue("20");

  await field(page, "Store name").fill("새 이름");
  await editElsewhere({ payDay: 21 });
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toBeVisible();
  expect(await storeNow(shop)).toMatchObject({ name: STORE.name, payDay: 21 });
  await expect(field(page, "Pay day")).toHaveValue("21");

  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Store name")).toHaveValue("새 이름");
  await button(page, "Save").click();
  await expect(title(page)).toHaveText("Settings");
  expect(await storeNow(shop)).toMatchObject({ name: "새 이름", payDay: 21 });

  await button(page, "Edit store").click();
  await field(page, "Store name").fill("버릴 이름");
  // The browser's own back button. It never arrives anywhere, so it is not awaited.
  page.goBack().catch(() => {});
  await button(page, "Discard").click();
  await expect(title(page)).toHaveText("Settings");
});

test("settings are kept, and consent to location can be withdrawn", async ({ server, phoneOf }) => {
  const worker = await (await openShop(server)).hire();
  const page = await phoneOf(worker, { path: "/settings" });
  await page.getByRole("switch", { name: "Schedule" }).click();
  await page.getByRole("switch", { name: "Pay" }).click();
  await button(page, "Withdraw consent").click();
  await button(page, "Withdraw").click();
  await expect
    .poll(() => worker.call(getAccount))
    .toMatchObject({ mutedNotices: ["schedule", "pay"], locationConsentAt: null });

  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("radio", { name: "한국어" }).click();
  await page.reload();
  await expect(title(page)).toHaveText("설정");
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(11, 18, 32)");
  await expect(page.getByRole("switch", { name: "근무표" })).not.toBeChecked();
  await expect.poll(() => worker.call(getAccount)).toMatchObject({ locale: "ko" });
});

test("a kind of notice that is turned off reaches only the inbox", async ({ server, phoneOf }) => {
  const { owner, hire } = await openShop(server);
  const worker = await hire();
  const page = await phoneOf(worker, { path: "/settings" });
  await page.getByRole("switch", { name: "Schedule" }).click();
  await expect.poll(() => worker.call(getAccount)).toMatchObject({ mutedNotices: ["schedule"] });
  await button(page, "Back").click();

  await putOnSchedule(owner, shiftFor(worker, "2027-01-07"));
  await expect(button(page, "Notifications, 1 new")).toBeVisible();
  expect(await page.getByTestId("notice-toast").count()).toBe(0);
  await enterRecord(owner, worker, "2027-01-05T09:00", "2027-01-05T12:00");
  await expect(page.getByTestId("notice-toast")).toBeVisible();
});

test("one account moves between owning a store and working in another", async ({
  server,
  phoneOf,
}) => {
  const { owner } = await openShop(server);
  const other = await openShop(server, { name: "이웃 빵집" });
  const { inviteCode } = await other.invite({ phone: owner.phone });
  const page = await phoneOf(owner);
  await button(page, "Settings").click();
  await button(page, "Join with invite code").click();
  await field(page, "Invite code").fill(inviteCode);
  await button(page, "Join").click();
  await expect(page).toHaveURL("/clock");

  await button(page, "Settings").click();
  await page.getByRole("button", { name: STORE.name }).click();
  await expect(page.getByRole("tab", { name: "Payroll" })).toBeVisible();
  await expect(page.getByText(STORE.name).filter({ visible: true })).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("signing out reaches other devices, and warns of unsent changes", async ({
  server,
  phoneOf,
}) => {
  const { owner } = await openShop(server);
  const lost = await phoneOf(owner);
  const page = await phoneOf(owner, { path: "/settings" });
  await button(page, "Sign out other devices").click();
  await expect(page.getByText("Every other device is signed out.")).toBeVisible();
  await lost.reload();
  await expect(lost).toHaveURL("/sign-in");

  await page.context().setOffline(true);
  await page.getByRole("switch", { name: "Pay" }).click();
  await expect(page.getByRole("switch", { name: "Pay" })).not.toBeChecked();
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("1 change has not been sent");
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(page).toHaveURL("/sign-in");
});

for (const [locale, colorScheme] of [
  ["ko-KR", "light"],
  ["en-GB", "dark"],
]) {
  test(`the account screens pass an axe scan in ${locale}, ${colorScheme}`, async ({
    server,
    phoneOf,
  }) => {
    const options = { locale, colorScheme, viewport: { width: 360, height: 720 } };
    const expectAccessible = async (page) => {
      await expect(title(page)).toBeVisible();
      await expect(page.getByRole("progressbar")).toHaveCount(0);
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    };
    await expectAccessible(await phoneOf(null, options));
    await expectAccessible(await phoneOf({ phone: newPhone() }, options));
    const page = await phoneOf((await openShop(server)).owner, options);
    for (const path of ["/settings", "/stores/edit", "/join", "/no-such-page"]) {
      await page.goto(path);
      await expectAccessible(page);
    }
  });
}
