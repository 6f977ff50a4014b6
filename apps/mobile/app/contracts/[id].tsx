import { getContract } from "@staff-payroll/api/contracts";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ContractPage } from "@/components/contracts/ContractPage";
import { LoadedPage } from "@/components/kit";
import { useRead } from "@/hooks/useRead";

export default function ContractRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(getContract, { params: { id } });
  return (
    <LoadedPage title={t("contracts.title")} read={read}>
      {(contract) => <ContractPage contract={contract} read={read} />}
    </LoadedPage>
  );
}
