import type { Language } from "@staff-payroll/labour-law/language";

import { i18n } from "..";

function leaves(tree: object, prefix = ""): [string, string][] {
  return Object.entries(tree).flatMap(([key, branch]) =>
    typeof branch === "string" ? [[prefix + key, branch]] : leaves(branch, `${prefix}${key}.`),
  );
}

/** A plural form may spell its count out. */
const placeholdersIn = (language: Language) =>
  Object.fromEntries(
    leaves(i18n.getResourceBundle(language, "translation")).map(([key, words]) => [
      key,
      new Set(words.match(/{{(?!count}})\w+/g)),
    ]),
  );

test("Korean and English fill in the same values", () => {
  expect(placeholdersIn("ko")).toEqual(placeholdersIn("en"));
});

test("a person's text is inserted as it is", () => {
  const phone = "<b>&{{code}} $t(common.save)";
  expect(i18n.t("account.signIn.sentTo", { phone })).toContain(phone);
});
