import { clockBetween } from "../../apps/server/src/__tests__/support/attendance";
import { putUnderContract } from "../../apps/server/src/__tests__/support/contracts";
import { openShop, termsFrom } from "../../apps/server/src/__tests__/support/shop";
import { expect, test } from "../support/fixtures";

test("acceptance check 8: two hours of overtime pay 1.5 times with five staff, and plain time under five", async ({
  server,
  phoneOf,
}) => {
  const { owner, hire } = await openShop(server, { headcountBand: "fivePlus" });
  const worker = await hire();
  await putUnderContract(owner, worker, termsFrom("2027-01-06"));
  await clockBetween(server, worker, "2027-01-06T09:00", "2027-01-06T20:00");

  const phone = await phoneOf(owner, { path: "/payroll" });
  await phone.getByTestId(`pay-${worker.id}`).getByText(worker.name).click();
  await expect(phone.getByTestId("line-overtime")).toContainText(/₩12,000.*2 h at 1\.5×/);
  await expect(phone.getByTestId("line-base")).toContainText("₩120,000");
  await expect(phone.getByTestId("labour-cost")).toContainText("132,000");

  await phone.getByTestId("headcount").getByRole("button", { name: "Change" }).click();
  await phone.getByRole("radio", { name: "Under 5" }).click();
  await phone.getByRole("button", { name: "Save" }).click();

  await expect(phone.getByTestId("labour-cost")).toContainText("120,000");
});
