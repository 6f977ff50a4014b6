import type { FindingReply } from "@staff-payroll/api/findings";
import type { Instant } from "@staff-payroll/labour-law/calendar";
import type { Finding } from "@staff-payroll/labour-law/checks";
import type { Language } from "@staff-payroll/labour-law/language";

export function isoOf(instant: Instant): string;
export function isoOf(instant: Instant | null): string | null;
export function isoOf(instant: Instant | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}

export function findingReply({ kind, topic, text }: Finding, language: Language): FindingReply {
  return { kind, topic, message: text[language] };
}
