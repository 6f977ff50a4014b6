import { type IsoDate, mondayOf } from "@staff-payroll/labour-law/calendar";
import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";

import { useInbox, useMarkSeen } from "@/components/notices/useInbox";
import { useOnline } from "@/hooks/useOnline";
import type { Read } from "@/hooks/useRead";

/** Marks a week's schedule notices seen once its current shifts are on the screen. */
export function useSeenWeek(monday: IsoDate, shifts: Read<unknown>): void {
  const { read, unseenIds } = useInbox();
  const markSeen = useMarkSeen();
  const marked = useRef(new Set<string>());
  // Offline, the saved copy of the week may be older than the notice.
  const isOnline = useOnline();
  const isShown =
    useIsFocused() && isOnline && !shifts.isPending && !shifts.isFetching && !shifts.error;
  useEffect(() => {
    if (!isShown) return;
    const ids = (read.data ?? [])
      .filter(({ subject, subjectId }) => subject === "schedule" && mondayOf(subjectId) === monday)
      .map(({ id }) => id)
      .filter((id) => unseenIds.includes(id) && !marked.current.has(id));
    ids.forEach((id) => marked.current.add(id));
    if (ids.length > 0) markSeen(ids);
  }, [isShown, monday, read.data, unseenIds, markSeen]);
}
