import { getRecord } from "@staff-payroll/api/attendance";
import { getPayroll } from "@staff-payroll/api/payroll";

import { iso } from "../../apps/server/src/__tests__/support/server";
import { requestEarlierStart } from "../support/corrections";
import { expect, test } from "../support/fixtures";

test("acceptance check 5: an approved correction changes the record and its pay", async ({
  server,
  phoneOf,
}) => {
  const { owner, record, workersPhone, ownersPhone } = await requestEarlierStart(server, phoneOf);
  const pay = async () => (await owner.call(getPayroll, { query: { month: "2027-01" } })).total;
  expect(await pay()).toBe((470 * 12_000) / 60);

  await ownersPhone.getByRole("button", { name: "Approve" }).click();
  await ownersPhone.getByRole("dialog").getByRole("button", { name: "Approve" }).click();

  await expect(ownersPhone.getByTestId("correction")).toContainText("Approved");
  await expect(workersPhone.getByTestId("day-record")).toContainText(/Not GPS-verified.*09:00/);
  expect(await owner.call(getRecord, { params: { id: record.id } })).toMatchObject({
    inAt: iso("2027-01-06T09:00"),
    source: "corrected",
  });
  expect(await pay()).toBe(8 * 12_000);
});
