import { fileURLToPath } from "node:url";

import { test as base } from "@playwright/test";

import { DEFAULT_NOW, startServer } from "../../apps/server/src/__tests__/support/server";
import { metresFromStore } from "../../apps/server/src/__tests__/support/shop";

export { expect } from "@playwright/test";

export const WEB_ROOT = fileURLToPath(new URL("../../apps/mobile/dist", import.meta.url));

export const test = base.extend({
  workerServer: [
    async ({}, use) => {
      const server = await startServer({ webRoot: WEB_ROOT });
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  server: async ({ workerServer }, use) => {
    workerServer.setNow(DEFAULT_NOW);
    await use(workerServer);
  },

  phoneOf: async ({ browser, server }, use) => {
    const phones = [];
    await use(async (person, options) => {
      const page = await openPhone(browser, server, person, options);
      phones.push(page);
      return page;
    });
    await Promise.all(phones.map((page) => page.context().close()));
  },
});

/**
 * Opens the app on one person's phone: a browser context of its own, far from Seoul's time zone,
 * signed in through the sign-in screen. A null person stays signed out.
 */
export async function openPhone(browser, server, person, { path = "/", now, ...options } = {}) {
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "America/Los_Angeles",
    reducedMotion: "reduce",
    permissions: ["geolocation"],
    geolocation: positionAt(0),
    ...options,
  });
  if (now) await context.clock.setSystemTime(now);
  const page = await context.newPage();
  await page.goto("/");
  if (person) await signIn(page, server, person.phone);
  if (path !== "/") await page.goto(path);
  return page;
}

/** An emulated GPS fix, for `context.setGeolocation`. */
export function positionAt(metres, accuracy = 10) {
  const { lat, lng } = metresFromStore(metres);
  return { latitude: lat, longitude: lng, accuracy };
}

export async function signIn(page, server, phone) {
  const answered = (path) => page.waitForResponse((response) => response.url().includes(path));
  const field = page.locator('[autocomplete="tel"]');
  await field.fill(phone);
  await Promise.all([answered("/auth/code"), field.press("Enter")]);
  const code = page.locator('[autocomplete="one-time-code"]');
  await code.fill(await server.codes.get(phone));
  await Promise.all([answered("/auth/verify"), code.press("Enter")]);
  await code.waitFor({ state: "detached" });
}
