import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NewRecord } from "@/components/attendance/OwnersEntry";

export default function NewRecordRoute(): ReactNode {
  const { employeeId, date } = useLocalSearchParams<{ employeeId?: string; date?: string }>();
  return employeeId ? (
    <NewRecord employeeId={employeeId} date={date} />
  ) : (
    <Redirect href="/staff" />
  );
}
