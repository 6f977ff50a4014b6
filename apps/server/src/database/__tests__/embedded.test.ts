import { fsyncSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect, onTestFinished, test, vi } from "vitest";

import { addFigures } from "../../figures/figures";
import { openEmbedded } from "../embedded";

vi.mock("node:fs", async (real) => {
  const fs = await real();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test("the embedded database syncs every commit to disk", async () => {
  const folder = mkdtempSync(path.join(tmpdir(), "payroll-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const database = await openEmbedded(path.join(folder, "database"));
  await database.migrate();
  fsyncSync.mockClear();
  for (let commit = 0; commit < 10; commit++) await addFigures(database.db, {});
  expect(fsyncSync.mock.calls.length).toBeGreaterThanOrEqual(10);
  await database.close();
}, 180_000);
