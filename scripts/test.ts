import { spawnSync } from "node:child_process";

import { findChromium } from "./chromium";
import { EXPO_ENVIRONMENT } from "./expo-environment";

interface Check {
  name: string;
  command: string;
  env?: NodeJS.ProcessEnv;
  /** What this machine lacks for it. */
  lacks?: string | false;
}

const CHECKS: Check[] = [
  { name: "ESLint and Prettier", command: "npm run lint" },
  { name: "Types", command: "npm run typecheck" },
  {
    name: "Packages, and the server on PGlite",
    command: "npx vitest run",
    env: { TEST_DATABASE_URL: "" },
  },
  {
    name: "The server on PostgreSQL",
    command: "npx vitest run apps/server",
    lacks: !process.env.TEST_DATABASE_URL && "TEST_DATABASE_URL is not set",
  },
  { name: "The app's native side, in Jest", command: "npm test -w apps/mobile" },
  {
    name: "Android and iOS bundles",
    command: "npm run build:phones -w apps/mobile",
    env: EXPO_ENVIRONMENT,
  },
  {
    name: "The app in Chromium",
    command: "npx playwright test",
    lacks: !findChromium() && "no Chromium is on the PATH or in CHROMIUM_PATH",
  },
];

type Result = "passed" | "failed" | "skipped";

function run({ name, command, env, lacks }: Check): Result {
  if (lacks) return process.env.CI ? "failed" : "skipped";
  console.log(`\n== ${name}`);
  const { status } = spawnSync(command, {
    shell: true,
    stdio: "inherit",
    env: { ...process.env, ...env },
  });
  return status === 0 ? "passed" : "failed";
}

const results = CHECKS.map(run);
const count = (result: Result): number => results.filter((each) => each === result).length;

console.log();
CHECKS.forEach(({ name, lacks }, index) =>
  console.log(`${results[index]}  ${name}${lacks ? `: ${lacks}` : ""}`),
);
console.log(`${count("passed")} passed, ${count("failed")} failed, ${count("skipped")} skipped`);
process.exitCode = count("failed") > 0 ? 1 : 0;
