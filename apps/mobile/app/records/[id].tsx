import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EditRecord } from "@/components/attendance/OwnersEntry";

export default function EditRecordRoute(): ReactNode {
  return <EditRecord id={useLocalSearchParams<{ id: string }>().id} />;
}
