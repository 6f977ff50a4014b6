import type { Language, Localized } from "@staff-payroll/labour-law/language";

/** A feature's text. Every leaf holds both languages, so a missing translation is a type error. */
export interface Wording {
  readonly [key: string]: Localized | Wording;
}

export type InOneLanguage<Tree> = Tree extends Localized
  ? Tree["en"]
  : { [Key in keyof Tree]: InOneLanguage<Tree[Key]> };

export function inOneLanguage(tree: Wording, language: Language): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(tree).map(([key, branch]) => [
      key,
      typeof branch.ko === "string" ? branch[language] : inOneLanguage(branch as Wording, language),
    ]),
  );
}
