import { getGuide } from "@staff-payroll/api/guide";
import { getStore } from "@staff-payroll/api/stores";

import { usePrefetch } from "@/hooks/useRead";
import { useSession } from "@/hooks/useSession";

/** Keeps the guide, and the store's band, on the phone for someone who first opens it offline. */
export function GuidePrefetch(): null {
  usePrefetch(getGuide);
  usePrefetch(getStore, { params: { id: useSession().membership?.storeId ?? "" } });
  return null;
}
