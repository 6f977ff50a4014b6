import { router } from "expo-router";

import { useSession } from "@/hooks/useSession";

/** Makes a store the current one and opens its first tab. */
export function useEnterStore(): (storeId: string) => Promise<void> {
  const { chooseStore } = useSession();
  return async (storeId) => {
    await chooseStore(storeId);
    router.dismissTo("/");
  };
}
