import { expect, test } from "vitest";

import { putUnderContract } from "../../__tests__/support/contracts";
import { openShop, termsFrom } from "../../__tests__/support/shop";
import { serverForFile } from "../../__tests__/support/use-server";

const server = await serverForFile();

test("a draft is sent and signed", async () => {
  const { owner, hire } = await openShop(server);
  const signed = await putUnderContract(owner, await hire(), termsFrom("2027-01-01"));
  expect(signed).toMatchObject({ status: "signed", weeklyDays: 5, dailyHours: 8 });
});
