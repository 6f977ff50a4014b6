import type { ReplyOf } from "@staff-payroll/api/endpoint";
import { getHealth } from "@staff-payroll/api/health";
import type { Instant } from "@staff-payroll/labour-law/calendar";
import { createStore } from "zustand/vanilla";

import type { Answer } from "@/domain/server";
import type { StoragePort } from "@/domain/storage";

const STORAGE_KEY = "clock-offset";

type Health = ReplyOf<typeof getHealth>;
export type Demo = NonNullable<Health["demo"]>;

export interface ServerStatusState {
  online: boolean;
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs: number;
  demo: Demo | null;
}

/** What the phone knows of the server itself, whoever is signed in. */
export class ServerStatus {
  readonly state = createStore<ServerStatusState>(() => ({
    online: true,
    clockOffsetMs: 0,
    demo: null,
  }));

  constructor(
    private readonly storage: StoragePort,
    private readonly ask: (endpoint: typeof getHealth) => Promise<Answer>,
  ) {}

  now = (): Instant => Date.now() + this.state.getState().clockOffsetMs;

  isOnline = (): boolean => this.state.getState().online;

  async restore(): Promise<void> {
    this.state.setState({ clockOffsetMs: Number(await this.storage.read(STORAGE_KEY)) });
  }

  async check(): Promise<void> {
    const answer = await this.ask(getHealth);
    if (answer.status !== "done") return;
    const { now, demo = null } = answer.reply as Health;
    const clockOffsetMs = Date.parse(now) - Date.now();
    this.state.setState({ clockOffsetMs, demo });
    await this.storage.write(STORAGE_KEY, String(clockOffsetMs)).catch(() => undefined);
  }
}
