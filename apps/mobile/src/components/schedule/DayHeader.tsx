import type { ScheduleWeek } from "@staff-payroll/api/shifts";
import { type IsoDate, weekdayOf } from "@staff-payroll/labour-law/calendar";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useServerNow";
import { corner, space, themedStyles } from "@/theme";

interface Props {
  dates: readonly IsoDate[];
  holidays: ScheduleWeek["holidays"];
}

/** The top of the grid. It is apart from the rest so that it can stay in view. */
export function DayHeader({ dates, holidays }: Props): ReactNode {
  const format = useFormat();
  const today = useToday();
  const styles = useStyles();
  return (
    <View style={styles.days}>
      {dates.map((date) => {
        const usual = date === today ? "brand" : "muted";
        return (
          <View key={date} style={[styles.day, date === today && styles.today]}>
            <Text
              variant="caption"
              align="center"
              colour={holidays.some((holiday) => holiday.date === date) ? "red" : usual}
              maxFontSizeMultiplier={1.3}
            >
              {`${format.weekday(weekdayOf(date))}\n${Number(date.slice(8))}`}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  days: {
    flexDirection: "row",
    gap: 1,
    marginHorizontal: -space.margin,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  day: {
    flex: 1,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: corner.input,
  },
  today: { borderColor: palette.brand },
}));
