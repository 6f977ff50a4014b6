import { randomUUID } from "expo-crypto";

import type { PushGateway, PushMessage } from "@/domain/push-gateway";

/** Keeps its token in memory, and hands each notification straight to the app's own handlers. */
export function localPush(): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  let token: string | undefined;

  return {
    register: () => Promise.resolve((token ??= `local:${randomUUID()}`)),

    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },

    onOpen: () => () => undefined,

    display(title, body, target) {
      for (const handler of handlers) handler({ title, body, target });
      return Promise.resolve();
    },

    clear: () => Promise.resolve(),
  };
}
