import { getContract, listContracts } from "@staff-payroll/api/contracts";

import { openShop } from "../../apps/server/src/__tests__/support/shop";
import { expect, test } from "../support/fixtures";
import { nextPrintedDocument } from "../support/printing";
import { drawSignature } from "../support/signature";

test("acceptance check 2: once signed, the owner's PDF has both signatures", async ({
  server,
  phoneOf,
}) => {
  const { owner, hire } = await openShop(server);
  const worker = await hire();
  const owners = await phoneOf(owner, { path: `/contract-editor/new?employeeId=${worker.id}` });
  await owners.getByRole("textbox", { name: "Hourly wage" }).fill("11000");
  await owners.getByRole("textbox", { name: "Duties" }).fill("Till");
  await owners.getByRole("button", { name: "Send", exact: true }).click();
  await drawSignature(owners);
  await owners.getByRole("button", { name: "Sign and send" }).click();
  await expect(owners.getByText("Awaiting signature")).toBeVisible();

  const [{ id }] = await worker.call(listContracts);
  const workers = await phoneOf(worker, { path: `/contracts/${id}` });
  await workers.getByRole("button", { name: "Sign", exact: true }).click();
  await drawSignature(workers);
  await workers.getByRole("button", { name: "Agree and sign" }).click();
  await expect(owners.getByText("Signed", { exact: true })).toBeVisible();

  const signed = await owner.call(getContract, { params: { id } });
  expect(signed).toMatchObject({ status: "signed", signedAt: "2027-01-06T00:00:00.000Z" });
  const printed = nextPrintedDocument(owners);
  await owners.getByRole("button", { name: "Open or share PDF" }).click();
  const html = await printed;
  expect(html).toContain(`<img src="${signed.ownerSignUrl}"`);
  expect(html).toContain(`<img src="${signed.empSignUrl}"`);
});
