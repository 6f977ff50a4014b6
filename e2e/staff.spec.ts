import { openShop } from "../apps/server/src/__tests__/support/shop";
import { expect, test } from "./support/fixtures";

test("an owner invites someone, ends their employment and archives them", async ({
  server,
  phoneOf,
}) => {
  const { owner } = await openShop(server);
  const page = await phoneOf(owner, {
    path: "/staff",
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const press = (name) => page.getByRole("button", { name }).last().click();
  await press("Invite an employee");
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("박예시");
  await page.getByRole("textbox", { name: "Phone number" }).fill("+82 10-0000-9999");
  await press("Create invite code");
  const code = page.getByText(/^[A-Z\d]{6}$/);
  const first = await code.innerText();
  await press("New code");
  await expect(code).not.toHaveText(first);
  await press("Share code");
  await expect(page.getByText("The invitation is copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    await code.innerText(),
  );

  await expect(page.getByRole("button", { name: "Archive", exact: true })).toBeDisabled();
  await press("End date");
  await page.getByRole("textbox", { name: "Last day of employment" }).fill("2027-01-05");
  await press("Save");
  await expect(page.getByText("paid by 19 Jan 2027")).toBeVisible();
  await press(/^Archive$/);
  await page.getByRole("dialog").getByRole("button", { name: "Archive" }).click();
  await page.getByRole("radio", { name: "Archived" }).click();
  await expect(page.getByRole("button", { name: /박예시.*Archived/ })).toBeVisible();
});
