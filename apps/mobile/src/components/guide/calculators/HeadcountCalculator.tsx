import { calculateHeadcount, MOST_PEOPLE_A_DAY } from "@staff-payroll/api/calculators";
import { monthOf, plusMonths } from "@staff-payroll/labour-law/calendar";
import { type Weekday, WEEKDAYS } from "@staff-payroll/labour-law/vocabulary";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { z } from "zod";

import {
  Banner,
  IconButton,
  InputBox,
  Labelled,
  MonthSelector,
  Row,
  RowGroup,
  Text,
} from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useServerNow";
import { space } from "@/theme";

import { SumWorking } from "../blocks/Working";
import { CalculatorPage } from "./CalculatorPage";
import { useCalculator } from "./useCalculator";

type Body = typeof calculateHeadcount.body;

function PeopleRow({
  control,
  weekday,
}: {
  control: Control<z.input<Body>, unknown, z.output<Body>>;
  weekday: Weekday;
}): ReactNode {
  const { t } = useTranslation();
  const day = useFormat().weekday(weekday);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: `people.${weekday}` });
  const people = calculateHeadcount.body.shape.people.valueType.safeParse(value).data ?? 0;
  return (
    <View style={styles.day}>
      <Row gap="xxs">
        <Text variant="heading" style={styles.name}>
          {day}
        </Text>
        <IconButton
          icon="remove"
          label={t("guide.calculators.headcount.fewer", { day })}
          disabled={people === 0}
          onPress={() => onChange(people - 1)}
        />
        <View style={styles.count}>
          <InputBox
            aria-label={day}
            keyboardType="number-pad"
            selectTextOnFocus
            textAlign="center"
            invalid={error !== undefined}
            value={String(value)}
            onChangeText={onChange}
          />
        </View>
        <IconButton
          icon="add"
          label={t("guide.calculators.headcount.more", { day })}
          disabled={people === MOST_PEOPLE_A_DAY}
          onPress={() => onChange(people + 1)}
        />
      </Row>
      {error && (
        <Text variant="note" colour="red" align="right" aria-live="polite">
          {error.message}
        </Text>
      )}
    </View>
  );
}

export function HeadcountCalculator(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, ...calculation } = useCalculator(calculateHeadcount, {
    month: plusMonths(monthOf(useToday()), -1),
    people: { mon: 3, tue: 3, wed: 3, thu: 3, fri: 3, sat: 3, sun: 3 },
  });
  const { control } = form;
  const { field: month } = useController({ control, name: "month" });
  return (
    <CalculatorPage
      {...calculation}
      calculator="headcount"
      topic="headcount"
      answer={({ band }) => [
        { label: t("guide.calculators.headcount.countsAs"), value: format.band(band) },
      ]}
      working={({ reason, steps }) => (
        <>
          <Banner tone="blue" message={reason} />
          <SumWorking title={t("guide.calculators.working")} rows={steps} />
        </>
      )}
    >
      <MonthSelector value={month.value} onChange={month.onChange} />
      <Labelled
        label={t("guide.calculators.headcount.people")}
        error={calculation.read.error?.fields?.[0]?.message}
      >
        <Text variant="note" colour="muted">
          {t("guide.calculators.headcount.hint")}
        </Text>
        <RowGroup>
          {WEEKDAYS.map((weekday) => (
            <PeopleRow key={weekday} control={control} weekday={weekday} />
          ))}
        </RowGroup>
      </Labelled>
    </CalculatorPage>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.xxs },
  name: { flex: 1 },
  count: { width: 56 },
});
