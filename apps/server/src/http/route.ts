import type { Access, Endpoint, ParsedRequestOf, ReplyOf } from "@staff-payroll/api/endpoint";
import type { Instant, IsoDate } from "@staff-payroll/labour-law/calendar";
import type { Language } from "@staff-payroll/labour-law/language";
import type { FastifyBaseLogger } from "fastify";

import type { Caller, Seat } from "../accounts/caller";
import type { Db } from "../database/database";
import type { NewNotice } from "../notices/inbox";
import type { Services } from "../services";

/** Where and when a piece of work runs. In a signed-in write, `db` is its transaction. */
export interface Moment {
  db: Db;
  now: Instant;
  /** In Seoul. */
  today: IsoDate;
}

export interface Context extends Moment {
  language: Language;
  clientAddress: string;
  log: FastifyBaseLogger;
  services: Omit<Services, "database" | "clock">;
  /** Refuses with 409 if the caller sent `If-Match` and it is not this. */
  expectVersion: (current: number | string) => void;
  /** Written in the same transaction, and shown in open apps once that commits. */
  notify: (notice: NewNotice) => void;
}

export type AccountContext = Context & Caller;
export type StoreContext = AccountContext & Seat;

type ContextFor<A extends Access> = A extends "public"
  ? Context
  : A extends "account"
    ? AccountContext
    : StoreContext;

export type RequestContext<E extends Endpoint> = ContextFor<E["access"]> & ParsedRequestOf<E>;

export interface Route {
  endpoint: Endpoint;
  handle: (context: Context) => unknown;
  before?: (context: Context) => Promise<void>;
}

/**
 * By the time `handle` runs, the caller has the endpoint's access, may see every record that the
 * request names, and has sent valid input. `before` runs outside the write's transaction, so what
 * it stores outlives a refusal.
 */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (context: RequestContext<E>) => ReplyOf<E> | Promise<ReplyOf<E>>,
  options: { before?: (context: RequestContext<E>) => Promise<void> } = {},
): Route {
  // The pipeline builds each context from the same declaration that its type is derived from.
  return { endpoint, handle, ...options } as unknown as Route;
}
