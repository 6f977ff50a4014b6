import { type IsoDate, type Month, monthOf, seoulDateOf } from "@staff-payroll/labour-law/calendar";

import { payslips } from "../database/tables/payslips";
import type { Moment } from "../http/route";
import { isPayslipDue, type PayrollContext } from "../payroll/pricing";
import {
  findWorkHistories,
  hasRecordsIn,
  isOnPayroll,
  type WorkHistory,
} from "../payroll/work-history";
import type { StaffScope } from "../staff/employee";
import { findLatestPayslips, type PayslipHead } from "./queries";

/** A leaver's first draft goes out of sight again if their end date is moved or taken back. */
export function isPremature(head: PayslipHead, today: IsoDate): boolean {
  return head.status === "draft" && head.revision === 1 && !isPayslipDue(head, head.month, today);
}

/** Makes the drafts that are due and missing, and gives each person's latest payslip by their id. */
export async function openDrafts(
  { db, today }: Moment,
  scope: StaffScope,
  month: Month,
  histories: readonly WorkHistory[],
): Promise<Map<string, PayslipHead>> {
  const findLatest = async (): Promise<Map<string, PayslipHead>> => {
    const heads = await findLatestPayslips(db, scope, month);
    return new Map(
      heads.filter((head) => !isPremature(head, today)).map((head) => [head.employeeId, head]),
    );
  };

  const latest = await findLatest();
  const missing = histories
    .filter((history) => isOnPayroll(history, month))
    .filter(({ employee }) => isPayslipDue(employee, month, today) && !latest.has(employee.id))
    .map(({ employee }) => employee.id);
  if (missing.length === 0) return latest;

  const draft = { storeId: scope.storeId, month, revision: 1, status: "draft" as const };
  // The table's unique key picks one of two racing requests; one order keeps them from deadlock.
  await db
    .insert(payslips)
    .values(missing.sort().map((employeeId) => ({ ...draft, employeeId })))
    .onConflictDoNothing();
  return findLatest();
}

/** A month from before the store used the app counts only for those with records entered in it. */
export async function findUnsentPayslips(
  context: PayrollContext,
  month: Month,
): Promise<PayslipHead[]> {
  const { store } = context;
  const scope = { storeId: store.id };
  const inUse = monthOf(seoulDateOf(store.createdAt)) <= month;
  const histories = (await findWorkHistories(context, scope, month)).filter(
    (history) => isOnPayroll(history, month) && (inUse || hasRecordsIn(history, month)),
  );
  const latest = await openDrafts(context, scope, month, histories);
  return histories
    .flatMap(({ employee }) => latest.get(employee.id) ?? [])
    .filter(({ status }) => status !== "sent");
}
