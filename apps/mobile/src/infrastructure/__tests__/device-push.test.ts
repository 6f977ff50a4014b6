import type { NoticeTarget } from "@/domain/push-gateway";

import { devicePush } from "../device-push";

const target: NoticeTarget = { id: "n1", storeId: "cafe", subject: "payslip", subjectId: "p1" };

function installNotifee(permission: "AUTHORIZED" | "DENIED") {
  const library = jest.requireActual("@notifee/react-native/jest-mock");
  library.default.requestPermission.mockResolvedValue({
    authorizationStatus: library.AuthorizationStatus[permission],
  });
  jest.doMock("@notifee/react-native", () => library);
  return library;
}

beforeEach(() => {
  jest.resetModules();
  jest.dontMock("@notifee/react-native");
});

test("without Notifee's native module, notices are left to the inbox", async () => {
  expect(() => jest.requireActual("@notifee/react-native")).toThrow(/native module not found/);
  jest.resetModules();
  const push = devicePush();

  expect(await push.register()).toBeNull();
  await expect(push.display("Payslip", "It has arrived.")).resolves.toBeUndefined();
  await expect(push.clear()).resolves.toBeUndefined();
});

test("with permission refused, nothing is displayed", async () => {
  const { default: notifee } = installNotifee("DENIED");
  const push = devicePush();

  expect(await push.register()).toBeNull();
  await push.display("Payslip", "It has arrived.");
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test("a notification is displayed, and only a press opens its subject", async () => {
  const { default: notifee, EventType } = installNotifee("AUTHORIZED");
  const push = devicePush();
  const open = jest.fn();
  push.onOpen(open);

  expect(await push.register()).toMatch(/^device:/);
  await push.display("Payslip", "It has arrived.", target);
  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(notification).toMatchObject({ title: "Payslip", body: "It has arrived." });

  const [onEvent] = notifee.onForegroundEvent.mock.lastCall;
  onEvent({ type: EventType.DISMISSED, detail: { notification } });
  onEvent({ type: EventType.PRESS, detail: { notification } });
  expect(open.mock.calls).toEqual([[target]]);
});

test("the tray is cleared, also of what an earlier start displayed", async () => {
  const { default: notifee } = installNotifee("AUTHORIZED");

  await devicePush().clear();
  expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
});
