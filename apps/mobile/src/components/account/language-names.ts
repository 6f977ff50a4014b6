import type { Localized } from "@staff-payroll/labour-law/language";

/** Each in its own language, so that someone who cannot read the current one can find theirs. */
export const LANGUAGE_NAMES: Localized = { ko: "한국어", en: "English" };
