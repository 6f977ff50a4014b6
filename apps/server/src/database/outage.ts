import { DrizzleQueryError } from "drizzle-orm";

/** The network's codes, then PostgreSQL's: a failed connection, a shutdown or start, and no room for a client. */
const OUTAGE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0[123]|53300)$/;

/** The driver gives its own errors no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether the database could not be reached, so that the same request may well work shortly. */
export function isOutage(error: Error): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const { code = "", message, syscall } = (cause ?? error) as NodeJS.ErrnoException;
  return syscall === "connect" || OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}
