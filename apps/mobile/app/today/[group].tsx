import { TODAY_GROUPS } from "@staff-payroll/api/status";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { GroupList } from "@/components/home/GroupList";

export default function TodayGroupRoute(): ReactNode {
  const params = useLocalSearchParams<{ group: string }>();
  const group = TODAY_GROUPS.find((known) => known === params.group);
  return group ? <GroupList group={group} /> : <Redirect href="/" />;
}
