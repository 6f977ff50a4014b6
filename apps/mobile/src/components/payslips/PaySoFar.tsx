import type { EmployeePay } from "@staff-payroll/api/payroll";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, HeadlineCard } from "@/components/kit";
import { PayBreakdown, useAmountText } from "@/components/payroll/PayBreakdown";
import { PayCaveats } from "@/components/payroll/PayCaveats";
import { PayFigures } from "@/components/payroll/PayFigures";
import { useFormat } from "@/hooks/useFormat";
import { useSession } from "@/hooks/useSession";

export function PaySoFar({ pay }: { pay: EmployeePay & { month: string } }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const amountText = useAmountText();
  const hasLeft = useSession().membership?.role === "leaver";
  // The months after someone has left owe them nothing, which is no missing wage.
  if (hasLeft && pay.total === null && pay.unpricedMinutes === 0 && !pay.problem) return null;
  return (
    <>
      <HeadlineCard
        testID="pay-so-far"
        label={t("payslips.soFar", { month: format.month(pay.month) })}
        value={amountText(pay)}
        note={t("payslips.beforeTax")}
      />
      <PayCaveats pay={pay} />
      {pay.total !== null && (
        <Card>
          <PayFigures pay={pay} />
          <PayBreakdown pay={pay} />
        </Card>
      )}
    </>
  );
}
