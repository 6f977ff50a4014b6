import { revokeSession } from "@staff-payroll/api/accounts";

import type { Answer, Call } from "@/domain/server";

export const refusal = (status: number): Answer => ({
  status: "refused",
  error: { status, code: `code${status}`, message: `Reason ${status}` },
});

/** Keeps the API's two promises, idempotency keys and versions, and fails when told to. */
export class StandInServer {
  readonly applied: Call[] = [];
  readonly faults: (number | "loseReply")[] = [];
  readonly revoked: unknown[] = [];
  version = 1;
  mostAtOnce = 0;
  private atOnce = 0;
  private readonly answers = new Map<string, Answer>();

  get names(): unknown[] {
    return this.applied.map(({ request }) => (request?.body as { name?: string }).name);
  }

  async call(call: Call): Promise<Answer> {
    if (call.endpoint === revokeSession) return this.revoke(call);
    if (!call.idempotencyKey) return refusal(0);
    this.mostAtOnce = Math.max(this.mostAtOnce, ++this.atOnce);
    await Promise.resolve();
    this.atOnce--;
    const fault = this.faults.shift();
    if (typeof fault === "number") return refusal(fault);
    const answer = this.answers.get(call.idempotencyKey) ?? this.apply(call);
    this.answers.set(call.idempotencyKey, answer);
    return fault ? refusal(0) : answer;
  }

  private revoke({ request, token }: Call): Answer {
    if (this.faults.shift()) return refusal(503);
    this.revoked.push({ token, ...(request?.body as object) });
    return { status: "done", reply: {} };
  }

  private apply(call: Call): Answer {
    if (call.version !== undefined && call.version !== this.version) return refusal(409);
    if (call.version !== undefined) this.version++;
    this.applied.push(call);
    return { status: "done", reply: [{ id: "e1", version: this.version }] };
  }
}
