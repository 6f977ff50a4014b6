import { listRecords } from "@staff-payroll/api/attendance";

import { openShop } from "../../apps/server/src/__tests__/support/shop";
import { expect, positionAt, test } from "../support/fixtures";

test("acceptance check 3: clocking 300 m from the store is refused with the distance", async ({
  server,
  phoneOf,
}) => {
  const { owner, hire } = await openShop(server, { radiusM: 100 });
  const phone = await phoneOf(await hire(), { geolocation: positionAt(300) });

  await phone.getByRole("button", { name: "Clock in" }).click();

  await expect(phone.getByRole("alert")).toContainText("You are 300 m from the shop");
  await expect(phone.getByRole("button", { name: "Request a missing record" })).toBeVisible();
  expect(await owner.call(listRecords)).toEqual([]);
});
