import { putUnderContract } from "../../apps/server/src/__tests__/support/contracts";
import { putOnSchedule, shiftFor } from "../../apps/server/src/__tests__/support/shifts";
import { openShop, termsFrom } from "../../apps/server/src/__tests__/support/shop";

export const WEEK = { from: "2027-01-04", to: "2027-01-10" };

/** A shop with a manager, and a worker whose Thursday shift is published. */
export async function shopWithSchedule(server) {
  const { owner, hire } = await openShop(server);
  const manager = await hire({ name: "박매니저", isManager: true });
  const worker = await hire();
  await putUnderContract(owner, worker, termsFrom(WEEK.from));
  await putOnSchedule(owner, shiftFor(worker, "2027-01-07"));
  return { owner, manager, worker };
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragByMouse(phone, block, cell) {
  await block.hover();
  const { x, y } = await centreOf(cell);
  await phone.mouse.down();
  await phone.mouse.move(x, y, { steps: 5 });
  await phone.mouse.up();
}

export async function changeStart(phone, block, start) {
  await block.click();
  await phone.getByRole("textbox", { name: "Start", exact: true }).fill(start);
  await phone.getByRole("button", { name: "Save" }).click();
  await phone.getByRole("dialog").waitFor({ state: "detached" });
}
