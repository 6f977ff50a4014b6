import { type Month, plusMonths } from "@staff-payroll/labour-law/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";

import { Pager } from "./Pager";

interface Props {
  value: Month;
  onChange: (month: Month) => void;
  latest?: Month;
  onPressTitle?: () => void;
}

export function MonthSelector({ value, onChange, latest, onPressTitle }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Pager
      title={useFormat().month(value)}
      onPressTitle={onPressTitle}
      previous={{
        label: t("common.chooser.previousMonth"),
        onPress: () => onChange(plusMonths(value, -1)),
      }}
      next={{
        label: t("common.chooser.nextMonth"),
        onPress: () => onChange(plusMonths(value, 1)),
        disabled: latest !== undefined && value >= latest,
      }}
    />
  );
}
