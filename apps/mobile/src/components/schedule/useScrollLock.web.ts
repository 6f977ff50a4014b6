import { type RefObject, useEffect } from "react";
import type { View } from "react-native";

/** A browser ends a drag as soon as it starts to scroll, unless the touch's moves are cancelled. */
export function useScrollLock(view: RefObject<View | null>, isLocked: boolean): void {
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const onMove = (event: TouchEvent): void => {
      if (isLocked) event.preventDefault();
    };
    // It must be listening before the finger lands, or the browser does not wait for it.
    element.addEventListener("touchmove", onMove, { passive: false });
    return () => element.removeEventListener("touchmove", onMove);
  }, [view, isLocked]);
}
