export async function drawSignature(page) {
  const pad = page.getByRole("img", { name: "Signature pad" });
  await pad.hover({ position: { x: 60, y: 120 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (const step of [1, 2, 3, 4])
    await page.mouse.move(x + 60 + step * 50, y + (step % 2 ? 50 : 120), { steps: 5 });
  await page.mouse.up();
}
