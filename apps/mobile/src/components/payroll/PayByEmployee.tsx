import type { Payroll, PayrollRow } from "@staff-payroll/api/payroll";
import {
  datesFromTo,
  firstDayOf,
  type IsoDate,
  lastDayOf,
  plusDays,
} from "@staff-payroll/labour-law/calendar";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { LinkRow, MessageCard, RowGroup, Section, Sheet } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";

import { DaySheet } from "./DaySheet";
import { EmployeePayCard } from "./EmployeePayCard";

interface Props {
  payroll: Payroll;
  isOver: boolean;
}

export function PayByEmployee({ payroll: { month, employees }, isOver }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [marking, setMarking] = useState<{ row: PayrollRow; date?: IsoDate }>();
  const close = (): void => setMarking(undefined);

  if (employees.length === 0) {
    return (
      <MessageCard
        icon="wallet-outline"
        title={t("payroll.empty.title")}
        body={t("payroll.empty.body")}
        action={{ label: t("payroll.empty.action"), onPress: () => router.navigate("/staff") }}
      />
    );
  }
  return (
    <>
      <Section
        title={t("payroll.byEmployee")}
        hint={
          isOver
            ? undefined
            : t("payroll.draftsDue", { date: format.date(plusDays(lastDayOf(month), 1), "short") })
        }
      >
        {employees.map((row) => (
          <EmployeePayCard
            key={row.employeeId}
            row={row}
            month={month}
            onMarkDay={(date) => setMarking({ row, date })}
          />
        ))}
      </Section>
      {marking && !marking.date && (
        <Sheet title={`${marking.row.name} · ${t("payroll.markDay")}`} onClose={close}>
          <RowGroup>
            {datesFromTo(firstDayOf(month), lastDayOf(month)).map((date) => (
              <LinkRow
                key={date}
                title={format.date(date)}
                onPress={() => setMarking({ ...marking, date })}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {marking?.date && (
        <DaySheet
          employeeId={marking.row.employeeId}
          employeeName={marking.row.name}
          date={marking.date}
          onClose={close}
        />
      )}
    </>
  );
}
