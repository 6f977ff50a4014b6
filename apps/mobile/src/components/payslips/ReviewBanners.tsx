import type { Payslip } from "@staff-payroll/api/payslips";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Findings } from "@/components/contracts/Findings";
import { Banner } from "@/components/kit";
import { useSignedWon } from "@/components/payroll/useSignedWon";
import { useFormat } from "@/hooks/useFormat";

import type { PayslipSteps } from "./usePayslipSteps";

/** What the owner should settle or know before this payslip goes out. */
export function ReviewBanners({
  payslip,
  steps,
}: {
  payslip: Payslip;
  steps: PayslipSteps;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const signedWon = useSignedWon();
  if (!payslip.review) return null;
  const { difference, waitingFor, warnings } = payslip.review;
  const recalculate = {
    label: t("payslips.recalculate"),
    onPress: () => steps.take("recalculate"),
  };
  return (
    <>
      {difference !== null && (
        <Banner
          tone="amber"
          title={t("payslips.outdated.title")}
          message={
            difference === 0
              ? t("payslips.outdated.hours")
              : t("payslips.outdated.amount", { amount: signedWon(difference) })
          }
          action={steps.isWaiting ? undefined : recalculate}
        />
      )}
      {payslip.status === "draft" && waitingFor.length > 0 && (
        <Banner
          tone="amber"
          title={t("payslips.waiting.title")}
          message={waitingFor
            .map(({ kind, date }) => `${format.date(date)} · ${t(`payslips.waiting.${kind}`)}`)
            .join("\n")}
          action={{
            label: t("payslips.waiting.action"),
            onPress: () => router.navigate(`/payroll?month=${payslip.month}`),
          }}
        />
      )}
      {payslip.net < 0 && <Banner tone="red" message={t("payslips.negativeNet")} />}
      <Findings findings={warnings} />
    </>
  );
}
