import type { PayslipSummary } from "@staff-payroll/api/payslips";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, MessageCard, RecordCard } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useSession } from "@/hooks/useSession";

const TONES = { draft: "neutral", final: "blue", sent: "green", unseen: "amber" } as const;

export function StandingBadge({ payslip }: { payslip: PayslipSummary }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useSession().membership?.role === "owner";
  const isUnseen = payslip.status === "sent" && !payslip.seenAt;
  if (!isOwner) return isUnseen && <Badge tone="blue" label={t("payslips.status.fresh")} />;
  const standing = isUnseen ? "unseen" : payslip.status;
  return <Badge tone={TONES[standing]} label={t(`payslips.status.${standing}`)} />;
}

export function PayslipCard({ payslip }: { payslip: PayslipSummary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, employeeName, month, revision, total, net, sentAt } = payslip;
  return (
    <RecordCard
      title={format.month(month)}
      subtitle={
        revision > 1 ? `${employeeName} · ${t("payslips.revision", { revision })}` : employeeName
      }
      badge={<StandingBadge payslip={payslip} />}
      figures={
        total === null || net === null
          ? undefined
          : [
              { label: t("payslips.total"), value: format.won(total) },
              { label: t("payslips.net"), value: format.won(net) },
            ]
      }
      foot={sentAt ? t("payslips.sentOn", { date: format.day(sentAt) }) : undefined}
      onPress={() => router.push(`/payslips/${id}`)}
    />
  );
}

export function NoPayslips(): ReactNode {
  const { t } = useTranslation();
  const isOwner = useSession().membership?.role === "owner";
  return (
    <MessageCard
      icon="receipt-outline"
      title={t("payslips.none.title")}
      body={t(isOwner ? "payslips.none.owner" : "payslips.none.worker")}
    />
  );
}
