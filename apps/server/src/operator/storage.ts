import type net from "node:net";
import path from "node:path";
import { text } from "node:stream/consumers";

import type { Database } from "../database/database";
import { openEmbedded } from "../database/embedded";
import { openPostgres } from "../database/postgres";
import { holdFolder, reachHolder } from "./data-folder";
import { OperatorError } from "./operator-error";
import { perform, type Task } from "./tasks";

export interface StorageSettings {
  DATA_DIR: string;
  DATABASE_URL?: string;
}

type Outcome = { printed: string } | { failed: string };

async function answerTask(socket: net.Socket, opening: Promise<Database>): Promise<void> {
  const request = await text(socket.iterator({ destroyOnReturn: false }));
  // A connection that asks for nothing was only checking that the folder is held.
  if (request === "") return void socket.destroy();
  const outcome: Outcome = await perform((await opening).db, JSON.parse(request) as Task).then(
    (printed) => ({ printed }),
    (error: Error) => ({ failed: error.message }),
  );
  socket.end(JSON.stringify(outcome));
}

async function openDataFolder(folder: string): Promise<Database> {
  const opening: Promise<Database> = holdFolder(folder, (socket) => {
    const hangUp = (): void => void socket.destroy();
    answerTask(socket.on("error", hangUp), opening).catch(hangUp);
  }).then(async (hold) => {
    const database = await openEmbedded(path.resolve(folder, "database"));
    return { ...database, close: () => database.close().finally(() => hold.close()) };
  });
  return opening;
}

/** The database that the settings name, not yet migrated. */
export function openStorage({ DATA_DIR, DATABASE_URL }: StorageSettings): Promise<Database> {
  const opening = DATABASE_URL ? openPostgres(DATABASE_URL) : openDataFolder(DATA_DIR);
  return opening.catch((error: NodeJS.ErrnoException) => {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      `${DATABASE_URL ? "DATABASE_URL" : "DATA_DIR"}: ${error.message || error.code}`,
    );
  });
}

/** Does a task on the database, by way of the running server if that holds the embedded one. */
export async function runTask(settings: StorageSettings, task: Task): Promise<string> {
  const holder = settings.DATABASE_URL ? undefined : await reachHolder(settings.DATA_DIR);
  if (holder) {
    const outcome = JSON.parse(await text(holder.end(JSON.stringify(task)))) as Outcome;
    if ("failed" in outcome) throw new OperatorError(outcome.failed);
    return outcome.printed;
  }
  const database = await openStorage(settings);
  try {
    // A backup is of the data as it stands, so that it can be taken before an upgrade.
    await database.migrate(task.name === "backup" ? 0 : undefined);
    return await perform(database.db, task);
  } finally {
    await database.close();
  }
}
