import { getPayslip } from "@staff-payroll/api/payslips";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LoadedPage } from "@/components/kit";
import { PayslipPage } from "@/components/payslips/PayslipPage";
import { useRead } from "@/hooks/useRead";

export default function PayslipRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(getPayslip, { params: { id } });
  return (
    <LoadedPage title={t("payslips.one")} read={read}>
      {(payslip) => <PayslipPage key={payslip.id} payslip={payslip} read={read} />}
    </LoadedPage>
  );
}
