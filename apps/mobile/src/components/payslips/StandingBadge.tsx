import type { PayrollRow } from "@staff-payroll/api/payroll";
import type { PayslipSummary } from "@staff-payroll/api/payslips";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/kit";
import { useIsOwner } from "@/hooks/useSession";

const TONES = {
  draft: "neutral",
  final: "blue",
  sent: "green",
  unseen: "amber",
  outdated: "red",
  replaced: "neutral",
} as const;
type Standing = keyof typeof TONES;

export function standingAmong(
  payslip: PayslipSummary,
  others: readonly PayslipSummary[],
): Standing {
  const { employeeId, month, revision, status, seenAt } = payslip;
  const isReplaced = others
    .filter((other) => other.employeeId === employeeId && other.month === month)
    .some((other) => other.revision > revision && other.status === "sent");
  if (isReplaced) return "replaced";
  return status === "sent" && !seenAt ? "unseen" : status;
}

export function standingOnPayroll(row: PayrollRow): Standing | null {
  if (row.payslipOutdated) return "outdated";
  return row.payslipStatus === "sent" && !row.payslipSeen ? "unseen" : row.payslipStatus;
}

/** Staff see only sent payslips, so theirs say just whether one is new or replaced. */
export function StandingBadge({ standing }: { standing: Standing | null }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  if (!standing || (!isOwner && standing === "sent")) return null;
  if (!isOwner && standing === "unseen")
    return <Badge tone="blue" label={t("payslips.status.fresh")} />;
  return <Badge tone={TONES[standing]} label={t(`payslips.status.${standing}`)} />;
}
