import { month } from "@staff-payroll/api/fields";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MonthRecords } from "@/components/attendance/MonthRecords";

export default function AttendanceRoute(): ReactNode {
  const params = useLocalSearchParams<{ employeeId?: string; month?: string }>();
  return (
    <MonthRecords employeeId={params.employeeId} firstMonth={month.safeParse(params.month).data} />
  );
}
