import type { PayrollRow } from "@staff-payroll/api/payroll";
import {
  datesFromTo,
  firstDayOf,
  type IsoDate,
  lastDayOf,
  type Month,
} from "@staff-payroll/labour-law/calendar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { LinkRow, RowGroup, Sheet } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";

import { DaySheet } from "./DaySheet";

export interface Marking {
  row: PayrollRow;
  date?: IsoDate;
}

interface Props extends Marking {
  month: Month;
  onClose: () => void;
}

/** Marks one person's day, first asking which if no date is given. */
export function MarkingSheet({ row, date, month, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState(date);
  if (chosen)
    return (
      <DaySheet
        employeeId={row.employeeId}
        employeeName={row.name}
        date={chosen}
        onClose={onClose}
      />
    );
  return (
    <Sheet title={`${row.name} · ${t("payroll.markDay")}`} onClose={onClose}>
      <RowGroup>
        {datesFromTo(firstDayOf(month), lastDayOf(month)).map((day) => (
          <LinkRow key={day} title={format.date(day)} onPress={() => setChosen(day)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
