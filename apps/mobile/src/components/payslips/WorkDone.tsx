import type { Statement } from "@staff-payroll/api/payslips";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Section, Text, ValueLine } from "@/components/kit";
import { PayWeeks } from "@/components/payroll/PayWeeks";
import { useFormat } from "@/hooks/useFormat";

const PREMIUMS = ["overtime", "night", "holiday"] as const;

/** The days, hours and weeks behind a payslip's lines. */
export function WorkDone({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { basis, daysWorked, workedMinutes, premiumMinutes, noPremiums, weeks } = statement;
  const premiums = PREMIUMS.map((kind) => ({ kind, minutes: premiumMinutes?.[kind] ?? 0 })).filter(
    ({ minutes }) => minutes > 0,
  );
  return (
    <>
      <Section title={t("payslips.work")} hint={basis}>
        <Card testID="work-done">
          <ValueLine
            label={t("payslips.daysWorked")}
            value={t("payroll.days", { count: daysWorked })}
          />
          <ValueLine label={t("payslips.hoursWorked")} value={format.duration(workedMinutes)} />
          {premiums.map(({ kind, minutes }) => (
            <ValueLine
              key={kind}
              label={t(`payslips.premiums.${kind}`)}
              value={format.duration(minutes)}
            />
          ))}
          {noPremiums && premiums.length > 0 && (
            <Text variant="note" colour="muted">
              {t("payslips.noPremiums")}
            </Text>
          )}
        </Card>
      </Section>
      {weeks.length > 0 && (
        <Section title={t("payroll.weeks")}>
          <Card>
            <PayWeeks weeks={weeks} />
          </Card>
        </Section>
      )}
    </>
  );
}
