import type { StoreStatus } from "@staff-payroll/api/status";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HeadlineCard } from "@/components/kit";
import { NO_VALUE, useFormat } from "@/hooks/useFormat";

/** The month's labour cost or, for a manager, who may not see pay, who is in. */
export function TodayHeadline({ status }: { status: StoreStatus }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { labourCost: cost, clockedIn, date } = status;
  if (cost === undefined)
    return (
      <HeadlineCard
        label={t("home.groups.clockedIn")}
        value={t("home.people", { total: clockedIn.length })}
        note={clockedIn.map(({ name }) => name).join(", ") || format.date(date)}
        onPress={() => router.push("/today/clockedIn")}
      />
    );
  return (
    <HeadlineCard
      label={t("home.cost")}
      value={cost ? format.won(cost.toDate) : NO_VALUE}
      note={cost ? t("home.costToDate", { date: format.date(date) }) : t("home.noCost")}
      figures={
        cost ? [{ label: t("home.costExpected"), value: format.won(cost.expected) }] : undefined
      }
      onPress={() => router.navigate("/payroll")}
    />
  );
}
