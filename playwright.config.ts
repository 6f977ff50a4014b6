import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: { launchOptions: chromiumOptions(), actionTimeout: 15_000 },
});
