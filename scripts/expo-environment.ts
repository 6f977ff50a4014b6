/** Expo's commands ask nothing and call nobody. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  CI: "1",
};
