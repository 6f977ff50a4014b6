import { getStore } from "@staff-payroll/api/stores";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LoadedPage } from "@/components/kit";
import { StoreForm } from "@/components/store/StoreForm";
import { useRead } from "@/hooks/useRead";
import { useSession } from "@/hooks/useSession";

export default function EditStoreRoute(): ReactNode {
  const { t } = useTranslation();
  const { membership } = useSession();
  const read = useRead(getStore, { params: { id: membership?.storeId ?? "" } });
  return (
    <LoadedPage title={t("account.store.edit")} read={read}>
      {(store) => <StoreForm store={store} />}
    </LoadedPage>
  );
}
