import { listRecords } from "@staff-payroll/api/attendance";
import { listShifts } from "@staff-payroll/api/shifts";

import { expect, test } from "../support/fixtures";
import { changeStart, shopWithSchedule, WEEK } from "../support/schedule";

test("acceptance check 11: offline, clocking is refused and a shift edit waits to be saved", async ({
  server,
  phoneOf,
}) => {
  const { owner, manager } = await shopWithSchedule(server);
  const saved = () => owner.call(listShifts, { query: WEEK });
  const phone = await phoneOf(manager, { path: "/schedule" });
  const block = phone.getByRole("button", { name: /^이알바, / });
  await expect(block).toBeVisible();
  await phone.getByRole("tab", { name: "Clock" }).click();
  await expect(phone.getByText("You are at the shop")).toBeVisible();
  await phone.context().setOffline(true);
  await expect(phone.getByText("You're offline").last()).toBeAttached();

  await phone.getByRole("button", { name: "Clock in" }).click();
  await expect(phone.getByRole("alert")).toContainText("cannot clock while offline");

  await phone.getByRole("tab", { name: "Schedule" }).click();
  await changeStart(phone, block, "11:00");
  await expect(block).toHaveAccessibleName(/11:00–18:00, Waiting to send/);
  expect(await saved()).toMatchObject([{ start: "09:00" }]);

  await phone.context().setOffline(false);
  await expect(block).toHaveAccessibleName(/11:00–18:00, Not published/);
  expect(await saved()).toMatchObject([{ start: "11:00" }]);
  expect(await owner.call(listRecords)).toEqual([]);
});
