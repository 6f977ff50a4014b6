import type { ListedRecord } from "@staff-payroll/api/attendance";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useHasUnsentChange } from "@/components/attendance/RecordBadge";
import type { Action } from "@/components/kit";
import { useIsOwner } from "@/hooks/useSession";

/** Opens the record's pending request, or lets its employee make one. */
export function useCorrectionAction(record: ListedRecord): Action | undefined {
  const { t } = useTranslation();
  const { id, status, pendingCorrectionId } = record;
  const isOwner = useIsOwner();
  const isUnsent = useHasUnsentChange(id);
  if (pendingCorrectionId) {
    return {
      label: t("corrections.seeRequest"),
      onPress: () => router.push(`/corrections/${pendingCorrectionId}`),
    };
  }
  if (isOwner || isUnsent || status === "voided") return undefined;
  return {
    label: t("corrections.request"),
    onPress: () => router.push(`/corrections/new?attendanceId=${id}`),
  };
}
