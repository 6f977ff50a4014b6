import { getStore, type Store, updateStore } from "@staff-payroll/api/stores";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LoadedPage } from "@/components/kit";
import { StoreForm } from "@/components/store/StoreForm";
import { useWaitingWrites } from "@/hooks/useQueue";
import { useRead } from "@/hooks/useRead";
import { useSession } from "@/hooks/useSession";

const DETAILS = updateStore.body.omit({ headcountBand: true, bandFrom: true });

export default function EditStoreRoute(): ReactNode {
  const { t } = useTranslation();
  const { membership } = useSession();
  const read = useRead(getStore, { params: { id: membership?.storeId ?? "" } });
  // Starting from the unsent edits stops a second offline edit from undoing the first.
  const unsent = useWaitingWrites(updateStore).map(({ request }) => DETAILS.parse(request.body));
  return (
    <LoadedPage title={t("account.store.edit")} read={read}>
      {(store) => (
        <StoreForm store={unsent.reduce<Store>((all, edit) => ({ ...all, ...edit }), store)} />
      )}
    </LoadedPage>
  );
}
