import type { PayrollRow } from "@staff-payroll/api/payroll";
import type { IsoDate, Month } from "@staff-payroll/labour-law/calendar";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Button, Columns, ExpandableRow, LinkRow, Text } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";

import { PanelPart, PayBreakdown, useAmountText } from "./PayBreakdown";
import { PayCaveats } from "./PayCaveats";

interface Props {
  row: PayrollRow;
  month: Month;
  /** With no date, the owner is asked for one. */
  onMarkDay: (date?: IsoDate) => void;
}

export function EmployeePayRow({ row, month, onMarkDay }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const amountText = useAmountText();
  const { employeeId, payslipId, marks } = row;
  const startDate = row.issues.find(({ kind }) => kind === "noContract")?.date;
  const draftContract = {
    label: t("payroll.draftContract"),
    onPress: () =>
      router.push({ pathname: "/contract-editor/new", params: { employeeId, startDate } }),
  };

  return (
    <ExpandableRow
      testID={`pay-${employeeId}`}
      title={row.name}
      subtitle={
        row.problem
          ? undefined
          : `${t("payroll.days", { count: row.daysWorked })} · ${format.duration(row.workedMinutes)}`
      }
      value={amountText(row, row.added)}
      badge={row.unsignedContractId && <Badge tone="amber" label={t("payroll.unsigned.badge")} />}
    >
      <PayCaveats pay={row} remedy={draftContract} />
      {row.total !== null && <PayBreakdown pay={row} added={row.added} />}
      {marks.length > 0 && (
        <PanelPart title={t("payroll.markedDays")}>
          {marks.map(({ date, kind }) => (
            <LinkRow
              key={date}
              title={format.date(date)}
              trailing={<Text colour="muted">{t(`payroll.marks.${kind}`)}</Text>}
              onPress={() => onMarkDay(date)}
            />
          ))}
        </PanelPart>
      )}
      <Columns>
        <Button
          variant="outline"
          label={t("payroll.records")}
          onPress={() => router.push({ pathname: "/attendance", params: { employeeId, month } })}
        />
        {row.total !== null && (
          <Button variant="outline" label={t("payroll.markDay")} onPress={() => onMarkDay()} />
        )}
      </Columns>
      {payslipId && (
        <Button
          variant="outline"
          label={t("payroll.openPayslip")}
          onPress={() => router.push(`/payslips/${payslipId}`)}
        />
      )}
    </ExpandableRow>
  );
}
