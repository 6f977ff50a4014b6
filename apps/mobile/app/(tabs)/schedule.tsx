import { isoDate } from "@staff-payroll/api/fields";
import { mondayOf } from "@staff-payroll/labour-law/calendar";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { OwnShifts } from "@/components/schedule/OwnShifts";
import { WeekPlanner } from "@/components/schedule/WeekPlanner";
import { useToday } from "@/hooks/useServerNow";
import { useSession } from "@/hooks/useSession";

export default function ScheduleRoute(): ReactNode {
  const today = useToday();
  const monday = mondayOf(isoDate.safeParse(useLocalSearchParams().date).data ?? today);
  const role = useSession().membership?.role;
  return role === "employee" ? <OwnShifts monday={monday} /> : <WeekPlanner monday={monday} />;
}
