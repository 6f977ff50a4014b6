import { afterAll, beforeEach } from "vitest";

import { DEFAULT_NOW, startServer } from "./server";

/** One server for a test file. Each test opens its own shop, and starts at the same moment. */
export async function serverForFile(services?) {
  const server = await startServer(services);
  beforeEach(() => server.setNow(DEFAULT_NOW));
  afterAll(() => server.stop());
  return server;
}
