import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RecordRequestForm, RequestForm } from "@/components/corrections/RequestForm";

export default function NewCorrectionRoute(): ReactNode {
  const { attendanceId, date, start } = useLocalSearchParams<{
    attendanceId?: string;
    date?: string;
    start?: string;
  }>();
  return attendanceId ? (
    <RecordRequestForm attendanceId={attendanceId} />
  ) : (
    <RequestForm date={date} start={start} />
  );
}
