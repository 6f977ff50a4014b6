// The bundle sits at this file's depth, so these hold for the source and the built command alike.
import { fileURLToPath } from "node:url";

export const MIGRATIONS_FOLDER = fileURLToPath(new URL("../migrations", import.meta.url));
export const WEB_APP_FOLDER = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
