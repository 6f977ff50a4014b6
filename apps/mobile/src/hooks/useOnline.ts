import { useStore } from "zustand";

import { services } from "@/infrastructure/wiring";

/** Whether our server can be reached. */
export function useOnline(): boolean {
  return useStore(services.status.state, ({ online }) => online);
}
