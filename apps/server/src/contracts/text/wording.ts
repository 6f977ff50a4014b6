import type { Clause, ContractDraft } from "@staff-payroll/api/contracts";
import type { IsoDate } from "@staff-payroll/labour-law/calendar";
import { HEADCOUNT_THRESHOLD } from "@staff-payroll/labour-law/figures";
import type { Language, Localized } from "@staff-payroll/labour-law/language";

import type { EmployeeRow } from "../../database/tables/staff";
import type { StoreRow } from "../../database/tables/stores";

/** All that a contract's text may state. */
interface Agreement {
  terms: ContractDraft;
  store: StoreRow;
  employee: EmployeeRow;
  today: IsoDate;
}

/** Given each language in turn, to format its figures in. Null leaves the clause out. */
export type ClauseWriter = (agreement: Agreement, language: Language) => Clause | null;

/** A paragraph that is false does not apply to these terms. */
export function clauseIn(
  language: Language,
  title: Localized,
  ...paragraphs: (Localized | false)[]
): Clause {
  return {
    title: title[language],
    paragraphs: paragraphs.flatMap((paragraph) => (paragraph ? paragraph[language] : [])),
  };
}

/** Stated as a condition, so that the contract stays true when the shop grows or shrinks. */
export const WHILE_FIVE_PLUS: Localized = {
  ko: `상시 근로자가 ${HEADCOUNT_THRESHOLD.value}명 이상인 기간에는`,
  en: `While the business has ${HEADCOUNT_THRESHOLD.value} or more regular employees`,
};
