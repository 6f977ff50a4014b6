import { getStore } from "@staff-payroll/api/stores";
import type { Band } from "@staff-payroll/labour-law/vocabulary";

import { useRead } from "@/hooks/useRead";
import { useSession } from "@/hooks/useSession";

/** This month's band of the current store, once it is known. */
export function useStoreBand(): Band | undefined {
  const id = useSession().membership?.storeId ?? "";
  return useRead(getStore, { params: { id } }, { enabled: id !== "" }).data?.headcountBand;
}
