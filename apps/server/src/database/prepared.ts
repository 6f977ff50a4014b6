import { type Placeholder, sql } from "drizzle-orm";

import type { Db } from "./database";

export type Slots<Values> = Record<keyof Values, Placeholder>;

type Query<Values, Result> = (db: Db, values: Values) => Promise<Result>;

interface Statement<Result> {
  execute: (values: Record<string, unknown>) => Promise<Result>;
}

/**
 * A query whose SQL is written once for each connection. Drizzle takes longer to write it than
 * PostgreSQL takes to answer, which matters for the few that most requests run.
 */
export function prepared<Values extends object, Result>(
  build: (db: Db, slots: Slots<Values>) => { prepare: (name: string) => Statement<Result> },
): Query<Values, Result> {
  const leftOut: Record<string, null> = {};
  const slots = new Proxy({} as Slots<Values>, {
    get(_, name: string): Placeholder {
      leftOut[name] = null;
      return sql.placeholder(name);
    },
  });
  const statements = new WeakMap<Db["_"]["session"], Statement<Result>>();
  return (db, values) => {
    // Unnamed, so that each run is planned for its own values.
    const statement = statements.get(db._.session) ?? build(db, slots).prepare("");
    statements.set(db._.session, statement);
    return statement.execute({ ...leftOut, ...values });
  };
}
