import * as Location from "expo-location";

import { fixAgeMs } from "@/domain/location";
import { PATIENCE_MS } from "@/domain/server";

import { deviceLocation } from "../device-location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const native = jest.mocked(Location);
const position = (ageMs: number) =>
  ({
    coords: { latitude: 37.57, longitude: 126.98, accuracy: null },
    timestamp: Date.now() - ageMs,
    mocked: true,
  }) as Location.LocationObject;

beforeEach(() => jest.useFakeTimers());

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the system's answer %j is %s", async (answer, permission) => {
  native.requestForegroundPermissionsAsync.mockResolvedValue(
    answer as Location.LocationPermissionResponse,
  );

  expect(await deviceLocation.requestPermission()).toBe(permission);
});

test("a fix keeps its age, its missing accuracy and its mocked flag", async () => {
  native.getCurrentPositionAsync.mockResolvedValue(position(70_000));
  const fix = await deviceLocation.currentFix();

  expect(fix).toMatchObject({ lat: 37.57, lng: 126.98, accuracy: null, mocked: true });
  expect(fixAgeMs(fix!)).toBe(70_000);
});

test("with permission denied there is no fix, and a watch says so", async () => {
  native.getCurrentPositionAsync.mockRejectedValue(new Error("Not authorized"));
  native.watchPositionAsync.mockRejectedValue(new Error("Not authorized"));
  const onUnavailable = jest.fn();
  deviceLocation.watch(jest.fn(), onUnavailable);

  expect(await deviceLocation.currentFix()).toBeNull();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test("a fix that never comes is given up on", async () => {
  native.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const fix = deviceLocation.currentFix();
  jest.advanceTimersByTime(PATIENCE_MS);

  expect(await fix).toBeNull();
});

test("leaving the screen before the watch has started still ends it", async () => {
  const remove = jest.fn();
  const onFix = jest.fn();
  native.watchPositionAsync.mockResolvedValue({ remove });
  const stop = deviceLocation.watch(onFix);
  const report = native.watchPositionAsync.mock.lastCall![1];

  report(position(0));
  stop();
  report(position(0));
  await jest.runAllTimersAsync();

  expect(onFix).toHaveBeenCalledTimes(1);
  expect(remove).toHaveBeenCalledTimes(1);
});
