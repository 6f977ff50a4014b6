import type { Endpoint } from "@staff-payroll/api/endpoint";
import type { LiveEvent, LiveHello } from "@staff-payroll/api/live";
import type { Language } from "@staff-payroll/labour-law/language";

import type { RequestError } from "./request-error";

export type Unsubscribe = () => void;

/** How long a person waits for the server before being offered something else. */
export const PATIENCE_MS = 15_000;

/** Any endpoint's request, with its types forgotten. */
export interface RequestParts {
  params?: Readonly<Record<string, unknown>>;
  query?: unknown;
  body?: unknown;
}

export interface Call {
  endpoint: Pick<Endpoint, "method" | "path" | "contentType">;
  request?: RequestParts;
  language: Language;
  token?: string;
  storeId?: string;
  /** Only a write has one. */
  idempotencyKey?: string;
  /** The version of the record that a write was based on. */
  version?: number | string;
}

export type Answer<Reply = unknown> =
  { status: "done"; reply: Reply } | { status: "refused"; error: RequestError };

export interface ServerPort {
  /** Never rejects: no reply at all is a refusal with status 0. */
  call(call: Call): Promise<Answer>;
}

export interface LiveListener {
  onEvent(event: LiveEvent): void;
  onSignedOut(): void;
}

export interface LivePort {
  /** Stays connected, reconnecting as needed, until the returned function is called. */
  connect(hello: LiveHello, listener: LiveListener): Unsubscribe;
}

export interface ConnectivityPort {
  /** Tells whether our own server can be reached, whenever that is learned. */
  watch(listener: (online: boolean) => void): Unsubscribe;
  recheck(): void;
}
