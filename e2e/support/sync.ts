import { expect } from "./fixtures";

export const syncBar = (page) => page.getByTestId("sync-bar").filter({ visible: true });
export const refusal = (page) => page.getByTestId("refused-write").filter({ visible: true });

export async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(syncBar(page)).toContainText("offline");
}
