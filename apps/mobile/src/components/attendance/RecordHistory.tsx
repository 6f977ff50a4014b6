import type { RecordChange } from "@staff-payroll/api/attendance";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecordCard, Section } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";

import { Quoted } from "./Quoted";
import { TimesComparison } from "./TimesComparison";

export function RecordHistory({ history }: { history: readonly RecordChange[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section
      testID="history"
      title={t("attendance.history.title")}
      hint={history.length === 0 ? t("attendance.history.none") : undefined}
    >
      {history.map(({ kind, before, after, changedBy, changedAt, reason }, place) => (
        <RecordCard
          key={history.length - place}
          title={t(`attendance.history.${kind}`)}
          subtitle={`${changedBy || t("common.roles.owner")} · ${format.dayAndTime(changedAt, "full")}`}
        >
          <TimesComparison
            before={before}
            after={after}
            headings={[t("attendance.before"), t("attendance.after")]}
          />
          <Quoted label={t("attendance.reason")} value={reason} />
        </RecordCard>
      ))}
    </Section>
  );
}
