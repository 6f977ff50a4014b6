import { getPayslipDocument, type Payslip } from "@staff-payroll/api/payslips";
import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { SharePdfButton } from "@/components/contracts/SharePdfButton";
import {
  Banner,
  Card,
  HeadlineCard,
  Page,
  type Readable,
  Section,
  ValueLine,
} from "@/components/kit";
import { useMarkSeen } from "@/components/notices/useInbox";
import { PayLineRow } from "@/components/payroll/PayLineRow";
import { PayWeeks } from "@/components/payroll/PayWeeks";
import { useFormat } from "@/hooks/useFormat";
import { useSession } from "@/hooks/useSession";

import { OwnersEntries } from "./OwnersEntries";
import { PayslipCard, StandingBadge } from "./PayslipCard";
import { ReviewBanners } from "./ReviewBanners";
import { ReopenButton, StepButtons } from "./StepButtons";
import { usePayslipSteps } from "./usePayslipSteps";

const PREMIUMS = ["overtime", "night", "holiday"] as const;

export function PayslipPage({ payslip, read }: { payslip: Payslip; read: Readable }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwner = useSession().membership?.role === "owner";
  const steps = usePayslipSteps(payslip);
  const { id, status, employeeName, revision, revisions, review, premiumMinutes } = payslip;
  const title = t("payslips.ofMonth", { month: format.month(payslip.month) });
  const subtitle =
    revision > 1 ? `${employeeName} · ${t("payslips.revision", { revision })}` : employeeName;
  const latest = revisions.find((other) => other.revision > revision);
  const share = (
    <SharePdfButton source={getPayslipDocument} id={id} fileName={`${title} ${subtitle}`} />
  );

  const markSeen = useMarkSeen();
  const unseenNoticeId = isOwner || payslip.seenAt ? null : payslip.noticeId;
  useEffect(() => {
    if (unseenNoticeId) markSeen([unseenNoticeId]);
  }, [unseenNoticeId, markSeen]);

  const footer = (
    <>
      {steps.problem ? <Banner tone="red" message={steps.problem} /> : null}
      {status === "sent" ? share : <StepButtons payslip={payslip} steps={steps} />}
    </>
  );

  return (
    <Page title={title} subtitle={subtitle} read={read} footer={footer}>
      <HeadlineCard
        testID="payslip-headline"
        label={t("payslips.total")}
        value={format.won(payslip.total)}
        badge={<StandingBadge payslip={payslip} />}
        figures={[
          { label: t("payslips.net"), value: format.won(payslip.net) },
          { label: t("payslips.payDate"), value: format.date(payslip.payDate) },
        ]}
      />
      {latest && (
        <Banner
          tone="blue"
          message={t("payslips.replaced")}
          action={{
            label: t("payslips.openLatest"),
            onPress: () => router.replace(`/payslips/${latest.id}`),
          }}
        />
      )}
      <ReviewBanners payslip={payslip} steps={steps} />
      <Section
        title={t("payslips.calculated")}
        hint={status === "draft" ? t("payslips.calculatedHint") : undefined}
      >
        <Card>
          {payslip.lines.map((line) => (
            <PayLineRow key={`${line.kind} ${line.rate}`} line={line} />
          ))}
          <ValueLine
            total
            label={t("payslips.calculated")}
            value={format.won(payslip.calculated)}
          />
        </Card>
      </Section>
      <OwnersEntries payslip={payslip} isWaiting={steps.isWaiting} />
      <Section title={t("payslips.work")} hint={payslip.basis}>
        <Card>
          <ValueLine label={t("payslips.daysWorked")} value={format.number(payslip.daysWorked)} />
          <ValueLine
            label={t("payslips.hoursWorked")}
            value={format.duration(payslip.workedMinutes)}
          />
          {premiumMinutes &&
            PREMIUMS.map((kind) => (
              <ValueLine
                key={kind}
                label={t(`payslips.premiums.${kind}`)}
                value={format.duration(premiumMinutes[kind])}
              />
            ))}
        </Card>
        {payslip.weeks.length > 0 && (
          <Card>
            <PayWeeks weeks={payslip.weeks} />
          </Card>
        )}
      </Section>
      {revisions.length > 1 && (
        <Section title={t("payslips.revisions")}>
          {revisions
            .filter((other) => other.id !== id)
            .map((other) => (
              <PayslipCard key={other.id} payslip={other} />
            ))}
        </Section>
      )}
      {status === "final" && share}
      {review && status !== "draft" && <ReopenButton payslip={payslip} steps={steps} />}
    </Page>
  );
}
