import { monthOf, weekdayOf } from "@staff-payroll/labour-law/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Row, RowGroup, Text } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { corner, space, themedStyles } from "@/theme";

import type { BlockOf } from "./block-of";

/** The year's holidays by month, each date drawn as a calendar leaf. */
export function HolidayCalendar({ holidays }: BlockOf<"calendar">): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const months = [...new Set(holidays.map(({ date }) => monthOf(date)))];
  return (
    <RowGroup>
      {months.map((month) => (
        <View key={month} style={styles.month}>
          <Text variant="heading" style={styles.monthName}>
            {format.date(month, "shortMonth")}
          </Text>
          <View style={styles.days}>
            {holidays
              .filter(({ date }) => monthOf(date) === month)
              .map(({ date, name, everyShop }) => (
                <Row key={date}>
                  <View
                    accessible
                    role="img"
                    aria-label={format.date(date)}
                    style={[styles.leaf, everyShop && styles.paidLeaf]}
                  >
                    <Text variant="label" colour={everyShop ? "green" : "brand"}>
                      {Number(date.slice(8))}
                    </Text>
                    <Text variant="caption">{format.weekday(weekdayOf(date))}</Text>
                  </View>
                  <Row wrap gap="xs" style={styles.name}>
                    <Text variant="note" style={styles.words}>
                      {name}
                    </Text>
                    {everyShop && <Badge tone="green" label={t("guide.topic.everyShop")} />}
                  </Row>
                </Row>
              ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = themedStyles((palette) => ({
  month: { flexDirection: "row", gap: space.xs, paddingVertical: space.sm },
  monthName: { minWidth: 36, paddingTop: 3 },
  days: { flex: 1, gap: space.xxs },
  leaf: {
    minWidth: 58,
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "center",
    gap: space.xxs,
    padding: space.xxs,
    borderRadius: corner.badge,
    backgroundColor: palette.wash.brand,
  },
  paidLeaf: { backgroundColor: palette.wash.green },
  name: { flex: 1 },
  words: { flexShrink: 1 },
}));
