import { getContract } from "@staff-payroll/api/contracts";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ContractEditor } from "@/components/contracts/ContractEditor";
import { LoadedPage } from "@/components/kit";
import { useRead } from "@/hooks/useRead";
import { inputFrom } from "@/schemas/contract-form";

export default function EditDraftRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(getContract, { params: { id } });
  return (
    <LoadedPage title={t("contracts.editor.edit")} read={read}>
      {(draft) => (
        <ContractEditor
          employeeId={draft.employeeId}
          draft={draft}
          initial={inputFrom(draft, draft)}
        />
      )}
    </LoadedPage>
  );
}
