import { notice } from "@staff-payroll/api/notices";
import type { z } from "zod";

import type { Unsubscribe } from "./server";

/** What a tap on a notification opens. */
export const noticeTarget = notice.pick({
  id: true,
  storeId: true,
  subject: true,
  subjectId: true,
});
export type NoticeTarget = z.infer<typeof noticeTarget>;

export interface PushMessage {
  title: string;
  body: string;
  target?: NoticeTarget;
}

/** Nothing here rejects: where notifications cannot be shown, the inbox still has every notice. */
export interface PushGateway {
  /** Asks for permission, and gives this device's token or null if refused. */
  register(): Promise<string | null>;
  /** Hears each notification that the app must draw itself, because no system tray does. */
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
  onOpen(handler: (target: NoticeTarget) => void): Unsubscribe;
  display(title: string, body: string, target?: NoticeTarget): Promise<void>;
  /** Takes this app's notifications out of the system's tray. */
  clear(): Promise<void>;
}
