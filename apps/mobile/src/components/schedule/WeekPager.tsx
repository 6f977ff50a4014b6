import { type IsoDate, plusDays } from "@staff-payroll/labour-law/calendar";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Pager } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";

export function WeekPager({ monday }: { monday: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const step = (days: number) => (): void => router.setParams({ date: plusDays(monday, days) });
  return (
    <Pager
      title={`${format.date(monday)} – ${format.date(plusDays(monday, 6))}`}
      previous={{ label: t("schedule.previousWeek"), onPress: step(-7) }}
      next={{ label: t("schedule.nextWeek"), onPress: step(7) }}
    />
  );
}
