import { getStatus, type StoreStatus } from "@staff-payroll/api/status";
import { MINUTE_MS } from "@staff-payroll/labour-law/calendar";

import { type Read, useRead } from "@/hooks/useRead";

/** People turn late as time passes, with no write to announce it. */
export function useStoreStatus(): Read<StoreStatus> {
  return useRead(getStatus, undefined, { refreshEveryMs: MINUTE_MS });
}
