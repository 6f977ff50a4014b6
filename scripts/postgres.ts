import { execFile } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const execute = promisify(execFile);

/** Debian keeps each version's programs here, off the PATH. */
const DEBIAN_VERSIONS = "/usr/lib/postgresql";

export const NO_POSTGRES = `no initdb is on the PATH or under ${DEBIAN_VERSIONS}`;

/** The folder of PostgreSQL's server programs. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return [
    ...(process.env.PATH ?? "").split(path.delimiter),
    ...versions.map((version) => path.join(DEBIAN_VERSIONS, version, "bin")).reverse(),
  ].find((folder) => existsSync(path.join(folder, "initdb")));
}

export interface Cluster {
  url: string;
  start: () => Promise<unknown>;
  stop: (mode: "fast" | "immediate") => Promise<unknown>;
  remove: () => Promise<void>;
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/**
 * A throwaway PostgreSQL on loopback. Tests leave `fsync` off, which a power cut would show but a
 * crash of PostgreSQL alone does not.
 */
export async function startCluster(programs: string, { fsync = false } = {}): Promise<Cluster> {
  const folder = mkdtempSync(path.join(tmpdir(), "postgres-"));
  // PostgreSQL will not run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) await execute("chown", ["postgres", folder]);

  function run(name: string, ...words: string[]): Promise<unknown> {
    const [program, options] = [path.join(programs, name), { cwd: folder }];
    return isRoot
      ? execute("runuser", ["-u", "postgres", "--", program, "-D", "data", ...words], options)
      : execute(program, ["-D", "data", ...words], options);
  }

  const port = await freePort();
  const settings = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c fsync=${fsync}`;
  const start = (): Promise<unknown> => run("pg_ctl", "start", "-l", "log", "-o", settings);
  const stop: Cluster["stop"] = (mode) => run("pg_ctl", "stop", "-m", mode);

  await run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(path.join(folder, "data", "postmaster.pid"))) await stop("immediate");
      rmSync(folder, { recursive: true });
    },
  };
}
