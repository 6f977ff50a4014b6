import { useTranslation } from "react-i18next";

import type { QueuedWrite } from "@/domain/queued-write";
import { useSession } from "@/hooks/useSession";

/** Names a write, adding its store when that is not the one on screen. */
export function useWriteName(): (write: QueuedWrite) => string {
  const { t } = useTranslation();
  const { account, membership } = useSession();
  return ({ label = t("sync.unnamed"), storeId }) => {
    const store = account?.memberships.find((each) => each.storeId === storeId);
    return store && store !== membership ? `${label} (${store.storeName})` : label;
  };
}
