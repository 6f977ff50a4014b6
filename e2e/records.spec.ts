import { listRecords } from "@staff-payroll/api/attendance";

import { enterRecord } from "../apps/server/src/__tests__/support/attendance";
import { iso } from "../apps/server/src/__tests__/support/server";
import { openShop } from "../apps/server/src/__tests__/support/shop";
import { expect, test } from "./support/fixtures";

test("the owner adds a night's record, edits it and voids it, and the employee reads why", async ({
  server,
  phoneOf,
}) => {
  const { owner, hire } = await openShop(server);
  const worker = await hire();
  await enterRecord(owner, worker, "2027-01-05T05:30", "2027-01-05T09:00");
  const phone = await phoneOf(owner, { path: `/attendance?employeeId=${worker.id}` });
  const press = (name) => phone.getByRole("button", { name, exact: true }).click();
  const type = (label, text) => phone.getByLabel(label, { exact: true }).fill(text);

  await press("Add a record");
  await type("Clock-in", "22");
  await type("Clock-out", "600");
  await type("Break", "60");
  await type("Break starts", "2");
  await type("Reason", "Her phone was flat");
  await press("Save");
  await expect(phone.getByText("A time in the future cannot be recorded.")).toBeVisible();
  await type("Date of the clock-in", "2027-01-04");
  await press("Save");
  await expect(phone.getByRole("alert")).toContainText(
    "overlap the record of Tue 5 Jan 05:30–09:00",
  );
  await type("Clock-out", "5");
  await press("Save");

  await phone.getByRole("button", { name: /22:00–05:00 next\sday/ }).click();
  const [night] = await owner.call(listRecords);
  expect(night).toMatchObject({ workedMinutes: 360, breakAt: iso("2027-01-05T02:00") });

  await press("Edit");
  await type("Break", "0");
  await type("Reason", "She had no break");
  await press("Save");
  await expect(phone.getByTestId("record")).toContainText("7 h");
  await press("Void");
  await type("Reason", "It was another employee");
  await press("Void this record");
  await expect(phone.getByTestId("record")).toContainText("Voided");

  const workersPhone = await phoneOf(worker, { path: `/attendance/${night.id}` });
  await expect(workersPhone.getByTestId("history")).toContainText(
    /It was another employee.*She had no break.*Her phone was flat/,
  );
});
