import type { LooseEnd } from "@staff-payroll/api/payroll";
import type { Statement } from "@staff-payroll/api/payslips";
import { inBothLanguages, type Localized } from "@staff-payroll/labour-law/language";

import { only } from "../database/database";
import { notFound, Refusal } from "../http/refusal";
import type { StoreContext } from "../http/route";
import { findPendingCorrections, looseEndsOf } from "../payroll/loose-ends";
import { type Attempt, attempt, payToDate, withFigures } from "../payroll/pricing";
import { findWorkHistories, type WorkHistory } from "../payroll/work-history";
import { digestOf, frozenPayOf } from "./frozen-pay";
import { findFrozen, findPayslip, type PayslipHead } from "./queries";
import { statementOf } from "./statement";

/** A payslip beside the pay that is behind it now. */
export type OpenPayslip = Attempt & {
  head: PayslipHead;
  history: WorkHistory;
  /** Frozen, or on a draft, live. */
  statement: Localized<Statement>;
  document: Localized | null;
  waitingFor: LooseEnd[];
  version: string;
};

export function cannotPrice(problem: Localized): Refusal {
  return new Refusal(409, "notCalculated", problem);
}

/** A frozen payslip stays readable even when its month can no longer be priced. */
export async function openPayslip(context: StoreContext, id: string): Promise<OpenPayslip> {
  const { db, store, role } = context;
  const head = await findPayslip(db, id);
  if (role !== "owner" && head.status !== "sent") throw notFound();

  const { month, employeeId } = head;
  const scope = { storeId: store.id, employeeId };
  const history = only(await findWorkHistories(context, scope, month));
  const pricing = await withFigures(context);
  const priced = attempt(payToDate, pricing, history, month);
  const pending = await findPendingCorrections(db, scope, month);
  const frozen = await findFrozen(db, id);

  const { pay, problem } = priced;
  const statement =
    frozen.statement ??
    inBothLanguages((language) => {
      if (problem) throw cannotPrice(problem);
      return statementOf(pricing, history, pay, head, language);
    });
  const waitingFor = pay ? looseEndsOf(history, pay, pending.get(employeeId)) : [];
  return {
    ...priced,
    head,
    history,
    statement,
    document: frozen.document,
    waitingFor,
    version: `${head.version}-${digestOf([statement.ko, pay && frozenPayOf(pay), waitingFor])}`,
  };
}
