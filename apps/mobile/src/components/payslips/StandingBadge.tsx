import type { PayslipStatus } from "@staff-payroll/api/payroll";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/kit";
import { useSession } from "@/hooks/useSession";

const TONES = {
  draft: "neutral",
  final: "blue",
  sent: "green",
  unseen: "amber",
  outdated: "red",
} as const;

interface Props {
  status: PayslipStatus;
  isSeen: boolean;
  isOutdated?: boolean;
}

export function StandingBadge({ status, isSeen, isOutdated }: Props): ReactNode {
  const { t } = useTranslation();
  const isOwner = useSession().membership?.role === "owner";
  const isUnseen = status === "sent" && !isSeen;
  if (!isOwner) return isUnseen && <Badge tone="blue" label={t("payslips.status.fresh")} />;
  const standing = isOutdated ? "outdated" : isUnseen ? "unseen" : status;
  return <Badge tone={TONES[standing]} label={t(`payslips.status.${standing}`)} />;
}
