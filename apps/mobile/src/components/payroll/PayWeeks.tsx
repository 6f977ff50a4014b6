import type { Statement } from "@staff-payroll/api/payslips";
import { WEEK_VERDICTS, type WeekVerdict } from "@staff-payroll/labour-law/vocabulary";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge, GuideLink, Row, Text } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { space, type Tone } from "@/theme";

const TONES: Partial<Record<WeekVerdict, Tone>> = {
  earned: "green",
  inProgress: "blue",
  unexplained: "amber",
  absent: "red",
};

/** Why each week did or did not earn its holiday pay. */
export function PayWeeks({ weeks }: Pick<Statement, "weeks">): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {weeks.map(({ from, to, explanation, ...week }) => {
        const verdict = WEEK_VERDICTS.find((known) => known === week.verdict);
        return (
          <View key={from} testID={`week-${to}`} style={styles.week}>
            <Row spread wrap gap="xxs">
              <Text>{`${format.date(from, "short")} – ${format.date(to, "short")}`}</Text>
              {verdict && <Badge tone={TONES[verdict]} label={t(`payroll.verdicts.${verdict}`)} />}
            </Row>
            <Text variant="note" colour="muted">
              {explanation}
            </Text>
          </View>
        );
      })}
      <Row style={styles.link}>
        <GuideLink topic="weekly-holiday-pay" />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ week: { gap: 2 }, link: { paddingVertical: space.xxs } });
