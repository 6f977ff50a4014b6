import type { Wording } from "../wording";

export const notices = {
  bell: { ko: "알림, 새 알림 {{unseen}}개", en: "Notifications, {{unseen}} new" },
  isNew: { ko: "새 알림", en: "New" },
  markSeen: { ko: "알림 읽음 표시", en: "Mark notifications as seen" },
  empty: {
    title: { ko: "아직 알림이 없어요", en: "No notifications yet" },
    body: {
      ko: "근무표, 출퇴근, 급여, 근로계약서 소식이 오면 여기에 모아 드려요.",
      en: "News of schedules, attendance, pay and contracts will appear here.",
    },
  },
} as const satisfies Wording;
