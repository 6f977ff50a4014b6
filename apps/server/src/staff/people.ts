import { findTermsInForce, type TermsInForce } from "../contracts/terms-in-force";
import type { Db } from "../database/database";
import type { EmployeeRow } from "../database/tables/staff";
import { findStaff } from "./employee";
import type { StaffScope } from "./scope";

/** An employee, with the terms that price their days. */
export interface Person {
  employee: EmployeeRow;
  terms: TermsInForce[];
}

export async function findPeople(db: Db, scope: StaffScope): Promise<Person[]> {
  const staff = await findStaff(db, scope);
  const terms = await findTermsInForce(db, scope);
  return staff.map((employee) => ({ employee, terms: terms.get(employee.id) ?? [] }));
}
