import { randomUUID } from "node:crypto";

import { addRecord } from "@staff-payroll/api/attendance";
import { requestCorrection } from "@staff-payroll/api/corrections";
import { getPayroll } from "@staff-payroll/api/payroll";

import { putUnderContract } from "./contracts";
import { iso } from "./server";
import { termsFrom } from "./shop";

/** Gives a worker one record of each kind. The ids are keyed by the first word of their routes. */
export async function oneOfEverything({ owner, store }, worker) {
  const contract = await putUnderContract(owner, worker, termsFrom("2026-12-01"));
  const times = { inAt: iso("2026-12-01T09:10"), outAt: iso("2026-12-01T18:00") };
  const record = await owner.call(addRecord, {
    body: { employeeId: worker.id, ...times, reason: "종이 기록" },
  });
  const correction = await worker.call(requestCorrection, {
    body: { attendanceId: record.id, reqIn: iso("2026-12-01T09:00"), reason: "아홉 시에 왔어요" },
  });
  const { employees } = await owner.call(getPayroll, { query: { month: "2026-12" } });
  return {
    stores: store.id,
    employees: worker.id,
    contracts: contract.id,
    attendance: record.id,
    corrections: correction.id,
    payslips: employees.find(({ employeeId }) => employeeId === worker.id).payslipId,
    shifts: randomUUID(),
  };
}
