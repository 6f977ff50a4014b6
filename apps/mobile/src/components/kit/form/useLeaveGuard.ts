import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { goBack } from "../page/go-back";
import { useDiscardQuestion } from "./useDiscardQuestion";
import type { Submittable } from "./useSchemaForm";

/** Asks before leaving a screen whose form holds unsaved input, however it is left. */
export function useLeaveGuard(form: Submittable): void {
  const screen = useNavigation();
  const askThen = useDiscardQuestion(form);
  usePreventRemove(form.isDirty, ({ data }) => askThen(() => screen.dispatch(data.action)));

  // The router obeys a browser's back button without asking, so that is turned into our own.
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    const isBrowserButton = event.navigationType === "traverse" && event.userInitiated;
    if (!isBrowserButton || !event.cancelable || !screen.isFocused()) return;
    event.preventDefault();
    goBack();
  });

  useEffect(() => {
    if (Platform.OS !== "web" || !form.isDirty) return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
    window.navigation?.addEventListener("navigate", (event) => onNavigate(event), { signal });
    return () => listening.abort();
  }, [form.isDirty]);
}
