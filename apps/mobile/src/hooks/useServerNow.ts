import {
  type Instant,
  type IsoDate,
  MINUTE_MS,
  seoulDateOf,
} from "@staff-payroll/labour-law/calendar";
import { useCallback, useSyncExternalStore } from "react";

import { services } from "@/infrastructure/wiring";

const { status } = services;

/** Renders again only when `read` gives something new. */
function useClockReading<Reading>(stepMs: number, read: (now: Instant) => Reading): Reading {
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function tick(): void {
        clearTimeout(timer);
        timer = setTimeout(tick, stepMs - (status.now() % stepMs));
        onChange();
      }
      tick();
      const unsubscribe = status.state.subscribe(tick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [stepMs],
  );
  return useSyncExternalStore(subscribe, () => read(status.now()));
}

/** The server's time, rounded down to `stepMs` and ticking. A phone's own clock may be wrong. */
export function useServerNow(stepMs = MINUTE_MS): Instant {
  return useClockReading(stepMs, (now) => now - (now % stepMs));
}

/** Today in Seoul, by the server's clock. */
export function useToday(): IsoDate {
  return useClockReading(MINUTE_MS, seoulDateOf);
}
