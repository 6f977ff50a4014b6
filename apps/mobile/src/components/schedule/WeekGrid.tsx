import type { ScheduleWeek } from "@staff-payroll/api/shifts";
import type { IsoDate } from "@staff-payroll/labour-law/calendar";
import { memo, type ReactNode, useDeferredValue, useRef } from "react";
import { StyleSheet, type View } from "react-native";

import { Card } from "@/components/kit";
import { space } from "@/theme";

import { PersonRow } from "./PersonRow";
import type { Cell, ShownShift } from "./useWeekPlan";

const SCREENFUL_OF_ROWS = 8;

interface Props {
  week: ScheduleWeek;
  dates: readonly IsoDate[];
  shifts: readonly ShownShift[];
  /** Whether a height in the window is clear of the bars that the grid scrolls under. */
  isInView: (y: number) => boolean;
  onOpen: (subject: ShownShift | Cell) => void;
  onMove: (shift: ShownShift, to: Cell) => void;
}

/** Goes straight under a `DayHeader`, with which it makes one band. Its many cells are slow to draw again. */
export const WeekGrid = memo(function WeekGrid({
  week,
  dates,
  shifts,
  isInView,
  onOpen,
  onMove,
}: Props): ReactNode {
  const rows = useRef(new Map<string, View | null>());
  // The rows below the fold are drawn once the screen is up.
  const drawn = useDeferredValue(Infinity, SCREENFUL_OF_ROWS);

  function cellAt(x: number, y: number): Cell | undefined {
    for (const [employeeId, row] of rows.current) {
      const box = row?.getBoundingClientRect();
      if (!box || y < box.top || y >= box.bottom) continue;
      const date = dates[Math.floor(((x - box.left) / box.width) * dates.length)];
      return date ? { employeeId, date } : undefined;
    }
    return undefined;
  }

  function drop(shift: ShownShift, x: number, y: number): void {
    const cell = isInView(y) && cellAt(x, y);
    if (cell && (cell.date !== shift.date || cell.employeeId !== shift.employeeId))
      onMove(shift, cell);
  }

  return (
    <Card style={styles.grid}>
      {week.people.slice(0, drawn).map((person) => (
        <PersonRow
          key={person.id}
          ref={(row) => void rows.current.set(person.id, row)}
          person={person}
          dates={dates}
          shifts={shifts.filter(({ employeeId }) => employeeId === person.id)}
          warnings={week.warnings.filter(({ employeeId }) => employeeId === person.id)}
          onOpen={onOpen}
          onDrop={drop}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  grid: {
    gap: 0,
    marginTop: -space.gap,
    // From edge to edge, or seven full touch areas would not fit a small phone.
    marginHorizontal: -space.margin,
    padding: space.xs,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
  },
});
