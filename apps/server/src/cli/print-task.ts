import { runTask } from "../operator/storage";
import type { Task } from "../operator/tasks";
import { readSettings, storageSettings } from "./settings";

/** Does a task on the database that the environment names. */
export async function printTask(task: Task): Promise<void> {
  console.log(await runTask(readSettings(storageSettings), task));
}
