import { listContracts } from "@staff-payroll/api/contracts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/kit";
import { useRead } from "@/hooks/useRead";

/** For a worker's screens. It draws nothing unless a contract awaits them. */
export function ContractToSignBanner(): ReactNode {
  const { t } = useTranslation();
  const { data } = useRead(listContracts, { query: {} });
  const offer = data?.findLast(({ status }) => status === "sent");
  if (!offer) return null;
  return (
    <Banner
      tone="amber"
      icon="document-text"
      message={t("contracts.toSign")}
      action={{
        label: t("contracts.readAndSign"),
        onPress: () => router.push(`/contracts/${offer.id}`),
      }}
    />
  );
}
