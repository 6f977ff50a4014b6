import { openShop } from "../../apps/server/src/__tests__/support/shop";
import { expect, positionAt, test } from "../support/fixtures";

test("acceptance check 4: a clock-in inside the radius shows on the owner's Home within 5 seconds", async ({
  server,
  phoneOf,
}) => {
  const { owner, hire } = await openShop(server, { radiusM: 100 });
  const worker = await hire();
  const ownersPhone = await phoneOf(owner);
  const workersPhone = await phoneOf(worker, { geolocation: positionAt(30) });
  const clockedIn = ownersPhone.getByTestId("today-clockedIn");
  await expect(clockedIn).toContainText("0");

  await workersPhone.getByRole("button", { name: "Clock in" }).click();

  await expect(clockedIn).toContainText("1", { timeout: 5000 });
  await clockedIn.click();
  await expect(ownersPhone.getByRole("button", { name: worker.name })).toContainText("09:00");
});
