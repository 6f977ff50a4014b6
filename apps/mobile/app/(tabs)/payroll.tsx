import { month } from "@staff-payroll/api/fields";
import { monthOf } from "@staff-payroll/labour-law/calendar";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PayrollPage } from "@/components/payroll/PayrollPage";
import { useToday } from "@/hooks/useServerNow";

export default function PayrollRoute(): ReactNode {
  const params = useLocalSearchParams<{ month?: string }>();
  const thisMonth = monthOf(useToday());
  return (
    <PayrollPage
      month={month.safeParse(params.month).data ?? thisMonth}
      thisMonth={thisMonth}
      onMonth={(chosen) => router.setParams({ month: chosen })}
    />
  );
}
