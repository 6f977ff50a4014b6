import { type DeductionAmounts, deductionAmounts } from "@staff-payroll/api/payslips";
import { DEDUCTION_NAMES } from "@staff-payroll/labour-law/language";
import { DEDUCTION_KINDS } from "@staff-payroll/labour-law/vocabulary";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button, FormSheet, MoneyEntry, Text, useSchemaForm } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";

import { type DraftSheetProps, useDraftChange } from "./useDraftChange";

const TYPED_AMOUNTS = z.record(z.enum(DEDUCTION_KINDS), deductionAmounts.valueType.nullable());

export function DeductionsSheet({ payslip, onClose }: DraftSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const change = useDraftChange(payslip);
  const lastMonth: DeductionAmounts = payslip.review?.lastMonthDeductions ?? {};
  const asTyped = (amount?: number): string | null => (amount ? format.number(amount) : null);
  const form = useSchemaForm({
    schema: TYPED_AMOUNTS,
    initial: Object.fromEntries(
      DEDUCTION_KINDS.map((kind) => [
        kind,
        asTyped(payslip.deductions.find((entered) => entered.kind === kind)?.amount),
      ]),
    ),
    record: payslip,
    save: (amounts, seen) =>
      change(
        { deductions: Object.fromEntries(Object.entries(amounts).filter(([, amount]) => amount)) },
        seen,
      ),
    onSaved: onClose,
  });

  function copyLastMonth(): void {
    for (const kind of DEDUCTION_KINDS)
      form.setValue(kind, asTyped(lastMonth[kind]), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      title={t("payslips.deductions.title")}
      form={form}
      action={t("common.save")}
      onClose={onClose}
    >
      <Text variant="note" colour="muted">
        {t("payslips.deductions.hint")}
      </Text>
      {Object.keys(lastMonth).length > 0 && (
        <Button variant="outline" label={t("payslips.deductions.same")} onPress={copyLastMonth} />
      )}
      {DEDUCTION_KINDS.map((kind) => (
        <MoneyEntry
          key={kind}
          control={form.control}
          name={kind}
          label={DEDUCTION_NAMES[kind][format.language]}
          optional
        />
      ))}
    </FormSheet>
  );
}
