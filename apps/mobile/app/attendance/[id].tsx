import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RecordDetail } from "@/components/attendance/RecordDetail";

export default function RecordRoute(): ReactNode {
  return <RecordDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
