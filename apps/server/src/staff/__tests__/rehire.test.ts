import { addRecord } from "@staff-payroll/api/attendance";
import { updateEmployee } from "@staff-payroll/api/staff";
import { expect, test } from "vitest";

import { offerContract } from "../../__tests__/support/contracts";
import { iso } from "../../__tests__/support/server";
import { openShop, termsFrom } from "../../__tests__/support/shop";
import { serverForFile } from "../../__tests__/support/use-server";

const server = await serverForFile();

test("someone hired again is not paid twice for a day", async () => {
  const { owner, invite } = await openShop(server);
  const times = { inAt: iso("2026-12-01T09:00"), outAt: iso("2026-12-01T18:00") };
  const record = ({ id }) =>
    owner.ask(addRecord, { body: { employeeId: id, ...times, reason: "종이 기록" } });
  const first = await invite();
  await offerContract(owner, first, termsFrom("2026-12-01"));
  expect((await record(first)).status).toBe(200);
  await owner.call(updateEmployee, { params: first, body: { endDate: "2026-12-20" } });

  const again = await invite({ phone: first.phone });
  expect((await record(again)).body.code).toBe("overlappingRecord");
  await expect(offerContract(owner, again, termsFrom("2026-12-20"))).rejects.toThrow(
    "overlapsEmployment",
  );
  expect((await offerContract(owner, again, termsFrom("2026-12-21"))).status).toBe("sent");
});
