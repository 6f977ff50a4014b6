import { getCorrection } from "@staff-payroll/api/corrections";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RequestCard } from "@/components/corrections/RequestCard";
import { Loaded, Page } from "@/components/kit";
import { useRead } from "@/hooks/useRead";

export default function CorrectionRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(getCorrection, { params: { id } });
  return (
    <Page title={t("corrections.one")} read={read}>
      <Loaded read={read} cards={1}>
        {(request) => <RequestCard request={request} />}
      </Loaded>
    </Page>
  );
}
