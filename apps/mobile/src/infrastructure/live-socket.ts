import { LIVE_PATH, type LiveEvent, SIGNED_OUT_CLOSE_CODE } from "@staff-payroll/api/live";

import { backoffMs } from "@/domain/backoff";
import type { LivePort } from "@/domain/server";

export function liveSocket(apiUrl: string, onDropped: () => void): LivePort {
  return {
    connect(hello, listener) {
      let socket: WebSocket;
      let retryTimer: ReturnType<typeof setTimeout> | undefined;
      let failures = 0;

      function open(): void {
        socket = new WebSocket(apiUrl.replace(/^http/, "ws") + LIVE_PATH);
        socket.onopen = () => socket.send(JSON.stringify(hello));
        socket.onmessage = ({ data }) => {
          failures = 0;
          listener.onEvent(JSON.parse(data as string) as LiveEvent);
        };
        socket.onclose = ({ code }) => {
          if (code === SIGNED_OUT_CLOSE_CODE) return listener.onSignedOut();
          onDropped();
          retryTimer = setTimeout(open, backoffMs(failures++));
        };
      }

      open();
      return () => {
        clearTimeout(retryTimer);
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },
  };
}
