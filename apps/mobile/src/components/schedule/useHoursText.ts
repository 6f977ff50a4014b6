import type { Hours } from "@staff-payroll/labour-law/terms";
import { useTranslation } from "react-i18next";

type Times = Pick<Hours, "start" | "end">;

export function endsNextDay({ start, end }: Times): boolean {
  return end <= start;
}

/** Writes a shift's start and end, and says so when it passes midnight. */
export function useHoursText(): (times: Times) => string {
  const { t } = useTranslation();
  return ({ start, end }) =>
    endsNextDay({ start, end }) ? t("schedule.overnight", { start, end }) : `${start}–${end}`;
}
