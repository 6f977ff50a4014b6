import { requestCode, verifyCode } from "@staff-payroll/api/accounts";

import { buildApp } from "../../app";
import { clientOf } from "./client";
import { openTestDatabase } from "./database";

/** A Seoul time, such as "2027-01-06T09:00". */
export const at = (dateAndTime) => Date.parse(`${dateAndTime}+09:00`);
export const iso = (dateAndTime) => new Date(at(dateAndTime)).toISOString();

export const DEFAULT_NOW = "2027-01-06T09:00";

let phonesUsed = 0;
export const newPhone = () => `0100000${String(++phonesUsed).padStart(4, "0")}`;

/** Signs in with the code that the stand-in for SMS puts in `codes`. */
export async function signInAt(url, codes, phone = newPhone()) {
  const guest = clientOf(url);
  await guest.call(requestCode, { body: { phone } });
  const { token, account } = await guest.call(verifyCode, {
    body: { phone, code: codes.get(phone) },
  });
  return { ...clientOf(url, token), phone, userId: account.id };
}

/** The real server on loopback, with a database of its own. Only its clock and SMS are stand-ins. */
export async function startServer(services = {}) {
  let now = at(DEFAULT_NOW);
  const codes = new Map();
  const database = services.database ?? (await openTestDatabase());
  await database.migrate();
  const app = await buildApp({
    database,
    clock: () => now,
    sendCode: async ({ phone, code }) => void codes.set(phone, code),
    rateLimitFactor: 1000,
    logLevel: "error",
    ...services,
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const guest = clientOf(url);

  return {
    url,
    database,
    db: database.db,
    guest,
    codes,
    setNow: (dateAndTime) => void (now = at(dateAndTime)),
    signIn: (phone?) => signInAt(url, codes, phone),
    async stop() {
      await app.close();
      await database.close();
    },
  };
}
