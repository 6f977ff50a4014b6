import { clockBetween } from "../../apps/server/src/__tests__/support/attendance";
import { putUnderContract } from "../../apps/server/src/__tests__/support/contracts";
import { openShop, termsFrom } from "../../apps/server/src/__tests__/support/shop";
import { expect } from "./fixtures";

/** Someone on 12,000 an hour who clocked 09:10 to 18:00, and asks on their phone for 09:00. */
export async function requestEarlierStart(server, phoneOf) {
  const { owner, hire } = await openShop(server);
  const worker = await hire();
  await putUnderContract(owner, worker, termsFrom("2027-01-06"));
  const record = await clockBetween(server, worker, "2027-01-06T09:10", "2027-01-06T18:00");

  const workersPhone = await phoneOf(worker);
  await workersPhone.getByRole("button", { name: "Request correction" }).click();
  await workersPhone.getByLabel("Clock-in", { exact: true }).fill("09:00");
  await workersPhone.getByLabel("Reason").fill("I opened up before clocking in");
  await workersPhone.getByRole("button", { name: "Send request" }).click();
  await expect(workersPhone.getByTestId("day-record")).toContainText("Request pending");

  const ownersPhone = await phoneOf(owner, { path: "/corrections" });
  await expect(ownersPhone.getByRole("row", { name: "In 09:10 09:00" })).toBeVisible();
  return { owner, record, workersPhone, ownersPhone };
}
