import type { ScheduleWeek } from "@staff-payroll/api/shifts";
import { datesFromTo, plusDays, weekdayOf } from "@staff-payroll/labour-law/calendar";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Card, Icon, Tappable, Text } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { corner, size, space, themedStyles } from "@/theme";

import { ShiftBlock } from "./ShiftBlock";
import type { Cell } from "./ShiftSheet";
import type { ShownShift } from "./useShiftEdits";

interface Props {
  week: ScheduleWeek;
  shifts: readonly ShownShift[];
  onOpen: (subject: ShownShift | Cell) => void;
  onMove: (shift: ShownShift, to: Cell) => void;
}

/** Each name sits above its row, which leaves a narrow phone's whole width to the seven days. */
export function WeekGrid({ week, shifts, onOpen, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const rows = useRef(new Map<string, View | null>());
  const [held, setHeld] = useState<Cell>();
  const dates = datesFromTo(week.monday, plusDays(week.monday, 6));

  function drop(shift: ShownShift, x: number, y: number): void {
    rows.current.forEach((row, employeeId) =>
      row?.measureInWindow((left, top, width, height) => {
        const date = dates[Math.floor(((x - left) / width) * dates.length)];
        if (!date || y < top || y >= top + height) return;
        if (date !== shift.date || employeeId !== shift.employeeId)
          onMove(shift, { employeeId, date });
      }),
    );
  }

  return (
    <Card style={styles.grid}>
      <View style={styles.days}>
        {dates.map((date) => {
          const colour = week.holidays.some((holiday) => holiday.date === date) ? "red" : "muted";
          return (
            <View key={date} style={styles.cell}>
              <Text variant="caption" align="center" colour={colour} maxFontSizeMultiplier={1.3}>
                {`${format.weekday(weekdayOf(date))}\n${Number(date.slice(8))}`}
              </Text>
            </View>
          );
        })}
      </View>
      {week.people.map(({ id: employeeId, name, unseen }) => {
        const theirs = shifts.filter((shift) => shift.employeeId === employeeId);
        return (
          <View
            key={employeeId}
            ref={(row) => void rows.current.set(employeeId, row)}
            style={[styles.person, held?.employeeId === employeeId && styles.above]}
          >
            <View style={styles.name}>
              <Text variant="label">{name}</Text>
              {theirs.some(({ standing }) => standing === "waiting") && (
                <Badge tone="amber" label={t("schedule.waiting")} />
              )}
              {unseen && <Badge label={t("schedule.unseen")} />}
            </View>
            <View style={styles.days}>
              {dates.map((date) => {
                const cell = { employeeId, date };
                const place = `${name}, ${format.date(date)}`;
                const planned = theirs.filter((shift) => shift.date === date);
                return (
                  <View key={date} style={[styles.cell, held?.date === date && styles.above]}>
                    {planned.map((shift) => (
                      <ShiftBlock
                        key={shift.id}
                        shift={shift}
                        place={place}
                        onPress={() => onOpen(shift)}
                        onHold={(isHeld) => setHeld(isHeld ? cell : undefined)}
                        onDrop={(x, y) => drop(shift, x, y)}
                      />
                    ))}
                    {planned.length === 0 && (
                      <Tappable
                        aria-label={`${t("schedule.add")}: ${place}`}
                        onPress={() => onOpen(cell)}
                        style={styles.free}
                      >
                        <Icon name="add" size={14} colour="muted" />
                      </Tappable>
                    )}
                  </View>
                );
              })}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { paddingHorizontal: space.xxs, paddingVertical: space.sm, gap: space.xs },
  person: { gap: space.xs, paddingTop: space.xs, borderTopWidth: 1, borderTopColor: palette.line },
  name: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  days: { flexDirection: "row", gap: 1 },
  cell: { flex: 1, gap: 2 },
  above: { zIndex: 1 },
  free: {
    flexGrow: 1,
    minHeight: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.badge,
    backgroundColor: palette.inset,
  },
}));
