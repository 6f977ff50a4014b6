import { LANGUAGES } from "@staff-payroll/labour-law/language";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LANGUAGE_NAMES } from "@/components/account/language-names";
import { Chips, Section } from "@/components/kit";
import { usePreferences } from "@/hooks/usePreferences";

export function DisplayChoices(): ReactNode {
  const { t } = useTranslation();
  const { language, setLanguage, scheme, setScheme } = usePreferences();
  const device = { value: null, label: t("settings.followDevice") };
  return (
    <>
      <Section title={t("settings.language")}>
        <Chips
          label={t("settings.language")}
          choices={[device, ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))]}
          value={language}
          onChange={setLanguage}
        />
      </Section>
      <Section title={t("settings.appearance")}>
        <Chips<typeof scheme>
          label={t("settings.appearance")}
          choices={[
            device,
            { value: "light", label: t("settings.light") },
            { value: "dark", label: t("settings.dark") },
          ]}
          value={scheme}
          onChange={setScheme}
        />
      </Section>
    </>
  );
}
