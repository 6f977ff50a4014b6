import type { Language } from "@staff-payroll/labour-law/language";

import { noticeTarget, type PushGateway } from "@/domain/push-gateway";
import type { LivePort, Unsubscribe } from "@/domain/server";

import type { Session } from "./session";

const COALESCE_MS = 250;

export interface LiveNeeds {
  live: LivePort;
  push: PushGateway;
  session: Session;
}

/** Keeps screens current, and raises notifications, while the returned function is uncalled. */
export function followChanges(
  { live, push, session }: LiveNeeds,
  token: string,
  language: Language,
): Unsubscribe {
  let cooldown: ReturnType<typeof setTimeout> | undefined;
  let isDue = false;

  /** The first change of a burst is read at once, and the rest together. */
  function refreshSoon(): void {
    isDue = cooldown !== undefined;
    if (isDue) return;
    void session.refresh();
    cooldown = setTimeout(() => {
      cooldown = undefined;
      if (isDue) refreshSoon();
    }, COALESCE_MS);
  }

  const disconnect = live.connect(
    { token, language },
    {
      onSignedOut: () => void session.expire(token),
      onEvent(event) {
        refreshSoon();
        if (event.type !== "notice") return;
        const { notice } = event;
        if (session.signedIn?.account.mutedNotices.includes(notice.group)) return;
        void push.display(notice.title, notice.body, noticeTarget.parse(notice));
      },
    },
  );

  return () => {
    clearTimeout(cooldown);
    disconnect();
  };
}
