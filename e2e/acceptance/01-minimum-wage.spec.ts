import { listContracts } from "@staff-payroll/api/contracts";

import { openShop } from "../../apps/server/src/__tests__/support/shop";
import { expect, test } from "../support/fixtures";

test("acceptance check 1: a wage of 9,000 blocks Send and links to the guide", async ({
  server,
  phoneOf,
}) => {
  const { owner, invite } = await openShop(server);
  const page = await phoneOf(owner, { path: `/employees/${(await invite()).id}` });
  await page.getByRole("button", { name: "New contract" }).click();
  await page.getByRole("textbox", { name: "Hourly wage" }).fill("9000");
  await page.getByRole("textbox", { name: "Duties" }).fill("Till");
  await page.getByRole("button", { name: "Send", exact: true }).click();

  const warnings = page.getByRole("alert").filter({ hasText: "under the 2027 minimum wage" });
  await expect(warnings).toHaveCount(2);
  expect(await owner.call(listContracts)).toEqual([]);
  await warnings.last().getByRole("link").click();
  await expect(page).toHaveURL(/guide\/minimum-wage/);
});
