import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";

import { findChromium } from "./chromium";
import { EXPO_ENVIRONMENT } from "./expo-environment";
import { findPostgres, NO_POSTGRES, startCluster } from "./postgres";

interface Check {
  name: string;
  command: string;
  env?: NodeJS.ProcessEnv;
  /** What this machine lacks for it. */
  lacks?: string | false;
}

/** Most checks keep one core busy, and the rest start workers of their own where there are more. */
const AT_ONCE = 2;
const RESTART_TEST = "apps/server/src/database/__tests__/postgres-restart.test.ts";

const programs = findPostgres();
const givenUrl = process.env.TEST_DATABASE_URL;
const cluster = !givenUrl && programs ? await startCluster(programs) : undefined;
const postgresUrl = cluster?.url ?? givenUrl;

// The longest come first, so that none is left running alone at the end.
const CHECKS: Check[] = [
  {
    name: "The app in Chromium",
    command: "npx playwright test",
    lacks: !findChromium() && "no Chromium is on the PATH or in CHROMIUM_PATH",
    env: { TEST_DATABASE_URL: postgresUrl },
  },
  {
    name: "Packages, and the server on PGlite",
    command: `npx vitest run --exclude ${RESTART_TEST}`,
    env: { TEST_DATABASE_URL: "" },
  },
  {
    name: "The server on PostgreSQL",
    command: `npx vitest run apps/server --exclude ${RESTART_TEST}`,
    env: { TEST_DATABASE_URL: postgresUrl },
    lacks: !postgresUrl && `TEST_DATABASE_URL is not set, and ${NO_POSTGRES}`,
  },
  { name: "ESLint and Prettier", command: "npm run lint" },
  {
    name: "Android and iOS bundles",
    command: "npm run build:phones -w apps/mobile",
    env: EXPO_ENVIRONMENT,
  },
  { name: "The app's native side, in Jest", command: "npm test -w apps/mobile" },
  { name: "Types", command: "npm run typecheck" },
  {
    name: "A restart of PostgreSQL",
    command: `npx vitest run ${RESTART_TEST}`,
    lacks: !programs && NO_POSTGRES,
  },
];

type Result = "passed" | "failed" | "skipped";

/** Prints a check's output in one piece, once it has ended. */
async function run({ name, command, env, lacks }: Check): Promise<Result> {
  if (lacks) return process.env.CI ? "failed" : "skipped";
  console.log(`Started: ${name}`);
  const startedAt = Date.now();
  const child = spawn(`(${command}) 2>&1`, {
    shell: true,
    stdio: ["ignore", "pipe", "inherit"],
    env: { ...process.env, ...env },
  });
  const [output] = await Promise.all([text(child.stdout), once(child, "close")]);
  console.log(`\n== ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)\n${output}`);
  return child.exitCode === 0 ? "passed" : "failed";
}

const results: Result[] = [];
const waiting = CHECKS.entries();
async function runWaiting(): Promise<void> {
  for (const [index, check] of waiting) results[index] = await run(check);
}

// Ctrl-C ends the checks, but PostgreSQL runs in a session of its own.
process.once("SIGINT", () => void Promise.resolve(cluster?.remove()).then(() => process.exit(130)));
await Promise.all(Array.from({ length: AT_ONCE }, runWaiting)).finally(cluster?.remove);

const count = (result: Result): number => results.filter((each) => each === result).length;
CHECKS.forEach(({ name, lacks }, index) =>
  console.log(`${results[index]}  ${name}${lacks ? `: ${lacks}` : ""}`),
);
console.log(`${count("passed")} passed, ${count("failed")} failed, ${count("skipped")} skipped`);
process.exitCode = count("failed") > 0 ? 1 : 0;
