import AxeBuilder from "@axe-core/playwright";
import { listRecords } from "@staff-payroll/api/attendance";
import { listContracts } from "@staff-payroll/api/contracts";
import { listPayslips } from "@staff-payroll/api/payslips";

import { at, DEFAULT_NOW, startServer } from "../apps/server/src/__tests__/support/server";
import { OWNER, STAFF } from "../apps/server/src/demo/people";
import { openSampleShop } from "../apps/server/src/demo/sample-shop";
import { expect, test as base, WEB_ROOT } from "./support/fixtures";

const test = base.extend({
  workerServer: [
    async ({}, use) => {
      const server = await startServer({ webRoot: WEB_ROOT });
      await openSampleShop(server.database, at(DEFAULT_NOW));
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 300_000 },
  ],
});

async function screensOf(server) {
  const worker = await server.signIn(STAFF[2].phone);
  const [record] = await worker.call(listRecords);
  const [contract] = await worker.call(listContracts);
  const [payslip] = await worker.call(listPayslips);
  const employee = record.employeeId;
  return {
    [OWNER.phone]: [
      "/",
      "/staff",
      "/schedule",
      "/payroll",
      "/guide",
      "/guide/weekly-holiday-pay",
      "/guide/findings",
      "/settings",
      "/notices",
      "/corrections",
      `/employees/${employee}`,
      `/contract-editor/new?employeeId=${employee}`,
      `/records/${record.id}`,
      `/payslips/${payslip.id}`,
    ],
    [worker.phone]: [
      "/clock",
      "/schedule",
      "/pay",
      "/attendance",
      `/attendance/${record.id}`,
      `/contracts/${contract.id}`,
      "/corrections/new",
    ],
  };
}

for (const [locale, colorScheme] of [
  ["ko-KR", "light"],
  ["en-GB", "dark"],
]) {
  test(`the sample shop's screens are accessible and fit 360 wide: ${locale}, ${colorScheme}`, async ({
    server,
    phoneOf,
  }) => {
    test.setTimeout(600_000);
    const faults = [];
    for (const [phone, paths] of Object.entries(await screensOf(server))) {
      const page = await phoneOf(
        { phone },
        { locale, colorScheme, viewport: { width: 360, height: 780 } },
      );
      page.on("pageerror", (error) => faults.push(`${page.url()}: ${error.message}`));
      for (const [index, path] of paths.entries()) {
        await page.goto(path);
        await page.getByRole("heading").first().waitFor();
        await expect(page.getByRole("progressbar")).toHaveCount(0);
        await page.screenshot({
          path: `screenshots/${locale}-${phone.at(-1)}-${String(index).padStart(2, "0")}.png`,
        });
        const { violations } = await new AxeBuilder({ page }).analyze();
        for (const { id, impact, nodes } of violations) {
          if (impact === "serious" || impact === "critical")
            faults.push(`${path}: ${id} at ${nodes[0].html.slice(0, 200)}`);
        }
        const cutOff = await page
          .locator("[dir=auto]")
          .evaluateAll((texts) =>
            texts
              .filter((text) => text.getBoundingClientRect().right > 361)
              .map((text) => text.textContent),
          );
        faults.push(...cutOff.map((text) => `${path}: "${text}" runs off the screen`));
      }
    }
    expect(faults).toEqual([]);
  });
}
