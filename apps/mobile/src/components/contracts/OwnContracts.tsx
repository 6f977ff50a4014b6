import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessageCard, Section } from "@/components/kit";

import { ContractCards } from "./ContractCards";

export function OwnContracts(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("contracts.list")}>
      <ContractCards
        empty={
          <MessageCard
            icon="document-text-outline"
            title={t("contracts.none")}
            body={t("contracts.noneForWorker")}
          />
        }
      />
    </Section>
  );
}
