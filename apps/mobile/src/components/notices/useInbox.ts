import { listNotices, markNoticesSeen, type Notice } from "@staff-payroll/api/notices";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useWaitingWrites } from "@/hooks/useQueue";
import { type Read, useRead } from "@/hooks/useRead";
import { useWrite } from "@/hooks/useWrite";

/** The store's notices, and those not yet seen, counting what was seen while offline. */
export function useInbox(): { read: Read<Notice[]>; unseenIds: string[] } {
  const read = useRead(listNotices);
  const marks = useWaitingWrites(markNoticesSeen);
  const unseenIds = useMemo(() => {
    const marked = new Set(marks.flatMap(({ request }) => request.body.ids));
    return (read.data ?? []).flatMap(({ id, seenAt }) => (seenAt || marked.has(id) ? [] : id));
  }, [read.data, marks]);
  return { read, unseenIds };
}

export function useMarkSeen(): (ids: string[]) => void {
  const { t } = useTranslation();
  const { send } = useWrite(markNoticesSeen);
  return useCallback(
    (ids) => void send({ body: { ids } }, { label: t("notices.markSeen") }),
    [send, t],
  );
}
