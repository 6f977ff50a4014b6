import { PAY_TYPES, type PayType } from "@staff-payroll/labour-law/vocabulary";
import type { ReactNode } from "react";
import { type Control, type FieldPath, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipsEntry, MoneyEntry } from "@/components/kit";

export function WageFields<Values extends { payType: PayType; wage: number | string }, Parsed>({
  control,
  hint,
}: {
  control: Control<Values, unknown, Parsed>;
  hint?: string;
}): ReactNode {
  const { t } = useTranslation();
  const [payType, wage] = ["payType", "wage"] as [FieldPath<Values>, FieldPath<Values>];
  const chosen = useWatch({ control, name: payType }) as PayType;
  const choices = PAY_TYPES.map((value) => ({ value, label: t(`guide.calculators.${value}`) }));
  return (
    <>
      <ChipsEntry
        control={control}
        name={payType}
        label={t("guide.calculators.payType")}
        choices={choices}
      />
      <MoneyEntry
        control={control}
        name={wage}
        label={t(`guide.calculators.${chosen}`)}
        hint={hint}
      />
    </>
  );
}
