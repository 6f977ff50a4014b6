import { createContext, type ReactNode } from "react";

interface ShellSlots {
  /** Shown under every header: offline, and writes that wait or were refused. */
  status?: ReactNode;
  /** Set only inside the tabs: the buttons at the right of a tab's header. */
  tabActions?: ReactNode;
}

/** What the app's shell puts on every page, so that the kit imports no feature. */
export const ShellSlotsContext = createContext<ShellSlots>({});
