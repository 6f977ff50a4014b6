import { listLegalRates } from "@staff-payroll/api/pay";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MinimumWageCalculator } from "@/components/guide/calculators/MinimumWageCalculator";
import { LoadedPage } from "@/components/kit";
import { useRead } from "@/hooks/useRead";

export default function MinimumWageRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedPage title={t("guide.calculators.minimumWage.title")} read={useRead(listLegalRates)}>
      {(rates) => <MinimumWageCalculator rates={rates} />}
    </LoadedPage>
  );
}
