import type * as Notifee from "@notifee/react-native";
import { randomUUID } from "expo-crypto";

import { type NoticeTarget, noticeTarget, type PushGateway } from "@/domain/push-gateway";

const CHANNEL = { id: "notices", name: "알림 Notices" };

function loadNotifee(): typeof Notifee | null {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import could not be caught
    return require("@notifee/react-native") as typeof Notifee;
  } catch {
    // It throws where its native module is missing, as in Expo Go.
    return null;
  }
}

/** Android draws a notification's text as HTML. */
function asPlainText(text: string): string {
  if (process.env.EXPO_OS !== "android") return text;
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

/** Shows notifications in the system's tray through Notifee. */
export function devicePush(): PushGateway {
  const library = loadNotifee();
  const openers = new Set<(target: NoticeTarget) => void>();
  let token: string | undefined;
  let isAllowed = false;

  function onEvent({ type, detail }: Notifee.Event): void {
    const target = noticeTarget.safeParse(detail.notification?.data).data;
    if (target && type === library?.EventType.PRESS) for (const open of openers) open(target);
  }
  library?.default.onForegroundEvent(onEvent);
  library?.default.onBackgroundEvent((event) => Promise.resolve(onEvent(event)));

  return {
    async register() {
      if (!library) return null;
      const { default: notifee, AndroidImportance, AuthorizationStatus } = library;
      try {
        const { authorizationStatus } = await notifee.requestPermission();
        await notifee.createChannel({ ...CHANNEL, importance: AndroidImportance.HIGH });
        isAllowed = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
      } catch {
        isAllowed = false;
      }
      return isAllowed ? (token ??= `device:${randomUUID()}`) : null;
    },

    onReceive: () => () => undefined,

    onOpen(handler) {
      openers.add(handler);
      return () => void openers.delete(handler);
    },

    async display(title, body, target) {
      if (!isAllowed) return;
      await library?.default
        .displayNotification({
          title: asPlainText(title),
          body: asPlainText(body),
          data: { ...target },
          android: { channelId: CHANNEL.id, pressAction: { id: "default" } },
        })
        .catch(() => undefined);
    },

    async clear() {
      await library?.default.cancelAllNotifications().catch(() => undefined);
    },
  };
}
