import { clockBetween } from "../../apps/server/src/__tests__/support/attendance";
import { putUnderContract } from "../../apps/server/src/__tests__/support/contracts";
import { openShop, termsFrom } from "../../apps/server/src/__tests__/support/shop";
import { expect, test } from "../support/fixtures";

test("acceptance check 7: a full week of 20 hours at 10,030 earns 40,120 of holiday pay", async ({
  server,
  phoneOf,
}) => {
  server.setNow("2025-07-07T08:00");
  const { owner, hire } = await openShop(server);
  const worker = await hire();
  const terms = termsFrom("2025-07-07", { end: "13:00", breakMin: 0, wage: 10_030 });
  await putUnderContract(owner, worker, terms);
  for (const day of ["07", "08", "09", "10", "11"]) {
    await clockBetween(server, worker, `2025-07-${day}T09:00`, `2025-07-${day}T13:00`);
  }
  server.setNow("2025-07-14T08:00");

  const phone = await phoneOf(owner, { path: "/payroll" });
  await phone.getByTestId(`pay-${worker.id}`).getByText(worker.name).click();

  await expect(phone.getByTestId("line-weeklyHoliday")).toContainText("40,120");
  await expect(phone.getByTestId("week-2025-07-13")).toContainText("Earned");
  await expect(phone.getByTestId("labour-cost")).toContainText("240,720");
});
