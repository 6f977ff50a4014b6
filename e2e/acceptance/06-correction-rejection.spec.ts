import { getRecord } from "@staff-payroll/api/attendance";

import { requestEarlierStart } from "../support/corrections";
import { expect, test } from "../support/fixtures";

const NOTE = "I opened the shop myself today";

test("acceptance check 6: a rejection leaves the times, and tells the employee why", async ({
  server,
  phoneOf,
}) => {
  const { owner, record, workersPhone, ownersPhone } = await requestEarlierStart(server, phoneOf);

  await ownersPhone.getByRole("button", { name: "Reject" }).click();
  await ownersPhone.getByLabel("Note").fill(NOTE);
  await ownersPhone
    .getByRole("dialog")
    .getByRole("button", { name: "Reject", exact: true })
    .click();

  await expect(workersPhone.getByText(NOTE)).toBeVisible();
  await expect(workersPhone.getByText("Your correction was rejected")).toBeVisible();
  await expect(ownersPhone.getByTestId("correction")).toContainText("Rejected");
  await expect(workersPhone.getByTestId("day-record")).toContainText(/GPS-verified.*09:10/);
  expect(await owner.call(getRecord, { params: { id: record.id } })).toMatchObject(record);
});
