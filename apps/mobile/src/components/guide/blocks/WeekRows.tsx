import { type PicturedDay, WEEKDAYS } from "@staff-payroll/labour-law/vocabulary";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge, Row, RowGroup, Text } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { corner, space, type Tone, usePalette } from "@/theme";

import type { BlockOf } from "./block-of";

type Week = BlockOf<"weekRows">["rows"][number];

/** The days that differ from an ordinary week are outlined in these. */
const EVENT_TONES: Partial<Record<PicturedDay, Tone>> = {
  late: "amber",
  absent: "red",
  excused: "blue",
  paidLeave: "blue",
  closed: "blue",
};

function WeekRow({ title, days, kept, verdict }: Week): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const named = days.map((day, place) => ({
    ...day,
    name: format.weekday(WEEKDAYS[place] ?? "mon"),
  }));
  const inWords = named.map(({ name, label }) => `${name} ${label}`).join(", ");
  return (
    <View style={styles.week}>
      <Row spread>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        <Badge tone={kept ? "green" : "red"} label={verdict} />
      </Row>
      <View
        accessible
        role="img"
        aria-label={`${inWords}. ${t("guide.topic.holidayPay")}: ${verdict}`}
        style={styles.days}
      >
        {named.map(({ name, state, label }) => {
          const isHoliday = state === "weeklyHoliday";
          const tone = isHoliday && kept ? "green" : EVENT_TONES[state];
          const backgroundColor = palette.wash[tone ?? (state === "worked" ? "brand" : "neutral")];
          return (
            <View
              key={name}
              style={[
                styles.day,
                { backgroundColor, borderColor: tone ? palette[tone] : backgroundColor },
              ]}
            >
              <Text variant="caption" maxFontSizeMultiplier={1.1}>
                {name}
              </Text>
              <Text
                variant="badge"
                colour={tone ?? (state === "worked" ? "brand" : "muted")}
                maxFontSizeMultiplier={1.1}
                style={isHoliday && !kept && styles.lost}
              >
                {label}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

/** What keeps a week's holiday pay, and what loses it. */
export function WeekRows({ rows }: BlockOf<"weekRows">): ReactNode {
  return (
    <RowGroup>
      {rows.map((week) => (
        <WeekRow key={week.title} {...week} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  week: { gap: space.xs, paddingVertical: space.gap },
  title: { flex: 1 },
  days: { flexDirection: "row", gap: 3 },
  day: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: corner.badge,
    borderWidth: 1,
  },
  lost: { textDecorationLine: "line-through" },
});
