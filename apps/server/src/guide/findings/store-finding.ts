import type { StoreFindingReply } from "@staff-payroll/api/store-findings";
import type { Finding } from "@staff-payroll/labour-law/checks";

import { findTermsInForce } from "../../contracts/terms-in-force";
import type { Db } from "../../database/database";
import type { WorkHistory } from "../../payroll/work-history";
import { findStaff } from "../../staff/employee";

type Placing = Pick<StoreFindingReply, "employeeName" | "urgent" | "remedy">;
export type StoreFinding = Finding & Placing;

export function placed(findings: readonly Finding[], placing: Placing): StoreFinding[] {
  return findings.map((found) => ({ ...found, ...placing }));
}

export type Person = Pick<WorkHistory, "employee" | "terms">;

export async function findPeople(db: Db, storeId: string): Promise<Person[]> {
  const staff = await findStaff(db, { storeId });
  const terms = await findTermsInForce(db, { storeId });
  return staff.map((employee) => ({ employee, terms: terms.get(employee.id) ?? [] }));
}
