import type { ReplyOf } from "@staff-payroll/api/endpoint";
import type { listLegalRates } from "@staff-payroll/api/pay";
import { type IsoDate, yearOf } from "@staff-payroll/labour-law/calendar";

export type LegalRates = ReplyOf<typeof listLegalRates>;

/** This year's, or else the latest on file: what a calculator starts from. */
export function currentRate(rates: LegalRates, today: IsoDate): LegalRates[number] | undefined {
  return rates.filter(({ year }) => year <= yearOf(today)).at(-1);
}
