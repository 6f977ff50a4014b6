import { listShifts, saveShifts } from "@staff-payroll/api/shifts";

import { putOnSchedule, shiftFor } from "../apps/server/src/__tests__/support/shifts";
import { openShop } from "../apps/server/src/__tests__/support/shop";
import { expect, test } from "./support/fixtures";
import { centreOf, changeStart, dragByMouse, shopWithSchedule, WEEK } from "./support/schedule";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });

async function saveSheet(page) {
  await button(page, "Save").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

/** Real touches, which the browser may take for scrolling. */
async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  return async function slide(from, to, beforeMoving = async () => {}) {
    await touch("touchStart", from);
    await beforeMoving();
    for (let step = 1; step <= 6; step++) {
      const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / 6;
      await touch("touchMove", { x: along("x"), y: along("y") });
    }
    await touch("touchEnd");
  };
}

test("among 30 staff, a held shift follows the finger and a swipe scrolls", async ({
  server,
  phoneOf,
}) => {
  const { owner, invite } = await openShop(server);
  const staff = [];
  for (let place = 10; place < 40; place++)
    staff.push(await invite({ name: `${place} Alexandria Example-Montgomery 남궁예시` }));
  await putOnSchedule(owner, shiftFor(staff[0], "2027-01-07"));
  const page = await phoneOf(owner, { path: "/schedule", hasTouch: true, isMobile: true });
  const slide = await fingerOn(page);
  const block = page.getByRole("button", { name: /09:00–18:00/ });
  const held = () => expect(block).toBeDisabled();

  // Other people's rows lie under the Publish button, out of sight.
  await slide(await centreOf(block), await centreOf(button(page, "No changes to publish")), held);
  await expect(block).toBeEnabled();
  const free = page.getByRole("button", { name: /^Add shift: 13 .*Fri/ });
  await slide(await centreOf(block), await centreOf(free), held);
  await expect(block).toHaveAccessibleName(/^13 .*Fri.*Not published/);
  expect(await owner.call(listShifts, { query: WEEK })).toMatchObject([{ version: 2 }]);

  const from = await centreOf(block);
  await slide(from, { ...from, y: from.y - 300 });
  await expect(button(page, "Next week")).not.toBeInViewport();
  await expect(page.getByText(/^Thu\s7$/)).toBeInViewport();
  await expect(block).toHaveAccessibleName(/^13 .*Fri/);
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("shifts are added, moved and deleted by their fields, and warnings come before Publish", async ({
  server,
  phoneOf,
}) => {
  const { owner, worker } = await shopWithSchedule(server);
  const page = await phoneOf(owner, { path: "/schedule" });
  const dayShift = page.getByRole("button", { name: /09:00–18:00/ });

  await dayShift.click();
  await button(page, "Add another").click();
  await field(page, "Start").fill("17:00");
  await field(page, "End").fill("06:00");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("This overlaps 이알바's shift");
  await field(page, "Start").fill("22:00");
  await saveSheet(page);

  await page.getByRole("button", { name: /Thu.*22:00–06:00 next day/ }).click();
  await field(page, "Date").fill("2027-01-10");
  await saveSheet(page);
  await dayShift.click();
  await button(page, "Delete shift").click();
  await button(page, "Delete").click();
  await expect(dayShift).toBeHidden();
  await expect(page.getByText("Publishing cancels")).toBeVisible();

  await button(page, "Publish").click();
  const review = page.getByRole("dialog", { name: "Before you publish" });
  await expect(review).toContainText("이알바 · Thu 7 Jan 09:00–18:00");
  await expect(review).toContainText("This is their weekly holiday");
  await expect(review.getByRole("link")).toHaveCount(2);
  await button(review, "Publish").click();
  await expect(button(page, "No changes to publish")).toBeVisible();
  expect(await worker.call(listShifts, { query: WEEK })).toMatchObject([
    { date: "2027-01-10", start: "22:00", end: "06:00" },
  ]);

  await page.goto("/schedule?date=2027-03-01");
  await expect(page.getByText("Mon 1 Mar · Independence Movement Day")).toBeVisible();
});

test("a queued Publish sends one's own queued edits, but never someone else's", async ({
  server,
  phoneOf,
}) => {
  const { owner, manager, worker } = await shopWithSchedule(server);
  const page = await phoneOf(manager, { path: "/schedule" });
  const block = page.getByRole("button", { name: /^이알바, Thu/ });
  const shownToWorker = () => worker.call(listShifts, { query: WEEK });
  async function publishOffline(...starts) {
    await page.context().setOffline(true);
    for (const start of starts) await changeStart(page, block, start);
    await button(page, "Publish").click();
    await expect(button(page, "Waiting to publish")).toBeDisabled();
  }

  await expect(block).toBeVisible();
  await publishOffline("10:00", "11:00");
  await page.context().setOffline(false);
  await expect(block).toHaveAccessibleName(/11:00–18:00, Published/);

  await publishOffline("12:00");
  await owner.call(saveShifts, { body: { shifts: [shiftFor(worker, "2027-01-08")] } });
  await page.context().setOffline(false);
  await expect(block).toHaveAccessibleName(/12:00–18:00, Not published/);
  await expect(page.getByRole("button", { name: /^이알바, Fri.*Not published/ })).toBeVisible();
  await expect(button(page, "Publish")).toBeEnabled();
  expect(await shownToWorker()).toMatchObject([{ start: "11:00" }]);

  await button(page, "Publish").click();
  await expect.poll(shownToWorker).toMatchObject([{ start: "12:00" }, { date: "2027-01-08" }]);
});

test("on a slow network, a second move does not conflict with one's own first", async ({
  server,
  phoneOf,
}) => {
  const { owner } = await shopWithSchedule(server);
  const page = await phoneOf(owner, { path: "/schedule" });
  const block = page.getByRole("button", { name: /^이알바, / });
  await expect(block).toBeVisible();
  await page.route("**/api/schedule?*", () => undefined);

  for (const [weekday, date] of [
    ["Fri", "2027-01-08"],
    ["Sat", "2027-01-09"],
  ]) {
    await dragByMouse(
      page,
      block,
      page.getByRole("button", { name: `Add shift: 이알바, ${weekday}` }),
    );
    await expect.poll(() => owner.call(listShifts, { query: WEEK })).toMatchObject([{ date }]);
  }
});
