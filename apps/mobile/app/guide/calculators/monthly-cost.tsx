import { listLegalRates } from "@staff-payroll/api/pay";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MonthlyCostCalculator } from "@/components/guide/calculators/MonthlyCostCalculator";
import { LoadedPage } from "@/components/kit";
import { useRead } from "@/hooks/useRead";

export default function MonthlyCostRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedPage title={t("guide.calculators.monthlyCost.title")} read={useRead(listLegalRates)}>
      {(rates) => <MonthlyCostCalculator rates={rates} />}
    </LoadedPage>
  );
}
