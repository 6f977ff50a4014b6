import type { EmployeePay } from "@staff-payroll/api/payroll";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type Action, Banner } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  pay: EmployeePay;
  /** Offered where a contract is missing. */
  remedy?: Action;
}

/** Why an amount is missing, short or not yet certain. */
export function PayCaveats({ pay, remedy }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { problem, total, unpricedMinutes, unsignedContractId } = pay;
  if (problem) return <Banner tone="red" message={problem} />;
  return (
    <>
      {(total === null || unpricedMinutes > 0) && (
        <Banner
          tone="amber"
          topic="written-contract"
          action={remedy}
          message={
            unpricedMinutes > 0
              ? t("payroll.unpriced", { time: format.duration(unpricedMinutes) })
              : t("payroll.noTerms")
          }
        />
      )}
      {unsignedContractId && <UnsignedBanner contractId={unsignedContractId} />}
    </>
  );
}

export function UnsignedBanner({ contractId }: { contractId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="amber"
      topic="written-contract"
      message={t("payroll.unsigned.body")}
      action={{
        label: t("payroll.unsigned.action"),
        onPress: () => router.push(`/contracts/${contractId}`),
      }}
    />
  );
}
