import {
  datesFromTo,
  dayNumberOf,
  firstDayOf,
  type IsoDate,
  lastDayOf,
  monthOf,
  plusMonths,
  weekdayIndexOf,
  yearOf,
} from "@staff-payroll/labour-law/calendar";
import { WEEKDAYS } from "@staff-payroll/labour-law/vocabulary";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useServerNow";
import { size, space } from "@/theme";

import { MonthSelector } from "../MonthSelector";
import { Pager } from "../Pager";
import { Text } from "../Text";
import { ChoiceGrid } from "./ChoiceGrid";

interface Props {
  value: IsoDate | undefined;
  /** For a distant date, such as a birthday: year, then month, then day. */
  yearFirst?: boolean;
  onChoose: (date: IsoDate) => void;
}

const YEARS_A_PAGE = 28;

export function Calendar({ value, yearFirst, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value ?? today));
  const [step, setStep] = useState<"year" | "month" | "day">(yearFirst && !value ? "year" : "day");
  const year = yearOf(month);

  function yearPager(title: string, years: number): ReactNode {
    const turn = (direction: number) => () => setMonth(plusMonths(month, direction * years * 12));
    return (
      <Pager
        title={title}
        previous={{
          label: t("common.chooser.earlierYears"),
          onPress: turn(-1),
          disabled: year - years < 1900,
        }}
        next={{
          label: t("common.chooser.laterYears"),
          onPress: turn(1),
          disabled: year + years > 2099,
        }}
      />
    );
  }

  function years(): ReactNode {
    const first = year - YEARS_A_PAGE + 1;
    const title = `${first} – ${year}`;
    return (
      <>
        {yearPager(title, YEARS_A_PAGE)}
        <ChoiceGrid
          label={title}
          columns={4}
          choices={Array.from({ length: YEARS_A_PAGE }, (_, place) => ({
            value: first + place,
            label: String(first + place),
          }))}
          chosen={value ? yearOf(value) : undefined}
          onChoose={(chosen) => {
            setMonth(`${chosen}-01`);
            setStep("month");
          }}
        />
      </>
    );
  }

  function months(): ReactNode {
    const all = Array.from({ length: 12 }, (_, place) => plusMonths(`${year}-01`, place));
    return (
      <>
        {yearPager(String(year), 1)}
        <ChoiceGrid
          label={String(year)}
          columns={3}
          choices={all.map((each) => ({ value: each, label: format.date(each, "shortMonth") }))}
          chosen={value && monthOf(value)}
          onChoose={(chosen) => {
            setMonth(chosen);
            setStep("day");
          }}
        />
      </>
    );
  }

  function days(): ReactNode {
    return (
      <>
        <MonthSelector value={month} onChange={setMonth} onPressTitle={() => setStep("year")} />
        <View style={styles.month}>
          <View aria-hidden style={styles.weekdays}>
            {WEEKDAYS.map((weekday) => (
              <Text
                key={weekday}
                variant="caption"
                colour="muted"
                align="center"
                style={styles.weekday}
              >
                {format.weekday(weekday)}
              </Text>
            ))}
          </View>
          <ChoiceGrid
            label={format.month(month)}
            columns={7}
            indent={weekdayIndexOf(dayNumberOf(firstDayOf(month)))}
            choices={datesFromTo(firstDayOf(month), lastDayOf(month)).map((date, place) => ({
              value: date,
              label: String(place + 1),
              spoken: format.date(date, "full"),
            }))}
            chosen={value}
            marked={today}
            onChoose={onChoose}
          />
        </View>
      </>
    );
  }

  return <View style={styles.calendar}>{{ year: years, month: months, day: days }[step]()}</View>;
}

const styles = StyleSheet.create({
  // One height for every step and month, so that the arrows stay under the finger.
  calendar: { minHeight: size.touch * 8 + space.md, gap: space.sm },
  // Seven full touch areas are a little wider than a small phone's margins allow.
  month: { marginHorizontal: -space.xxs, gap: space.sm },
  weekdays: { flexDirection: "row", marginTop: space.xs },
  weekday: { flex: 1 },
});
