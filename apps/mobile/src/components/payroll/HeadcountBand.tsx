import type { Payroll } from "@staff-payroll/api/payroll";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Card, GuideLink, Row, Section, Text } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";

const changeBand = (): void => router.push("/stores/edit");

/** The wrong band misprices everyone, so this goes above their pay. */
export function BandWarnings({ payroll: { headcount } }: { payroll: Payroll }): ReactNode {
  const action = { label: useTranslation().t("payroll.band.action"), onPress: changeBand };
  return headcount?.warnings.map(({ message, topic }) => (
    <Banner key={message} tone="amber" message={message} topic={topic} action={action} />
  ));
}

/** The band that prices the month, beside the one that attendance suggests. */
export function HeadcountBand({ payroll: { band, headcount } }: { payroll: Payroll }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section
      testID="headcount"
      title={t("payroll.band.title")}
      action={{ label: t("payroll.band.action"), onPress: changeBand }}
    >
      <Card>
        <Text variant="heading">{format.band(band)}</Text>
        {headcount && (
          <Text variant="note" colour="muted">
            {t("payroll.band.counted", {
              from: format.date(headcount.from, "short"),
              to: format.date(headcount.to, "short"),
              openDays: headcount.openDays,
              daysUnderThreshold: headcount.daysUnderThreshold,
              under: format.band("under5"),
              band: format.band(headcount.band),
            })}
          </Text>
        )}
        <Row>
          <GuideLink topic="headcount" />
        </Row>
      </Card>
    </Section>
  );
}
