import type { Language } from "@staff-payroll/labour-law/language";
import { useStore } from "zustand";

import type { Preferences } from "@/application/preferences";
import { services } from "@/infrastructure/wiring";

export function usePreferences(): Preferences;
export function usePreferences<Value>(select: (preferences: Preferences) => Value): Value;
export function usePreferences(select = (all: Preferences): unknown => all): unknown {
  return useStore(services.preferences, select);
}

/** The language in use: the one chosen in Settings, or else the device's. */
export function useLanguage(): Language {
  return usePreferences(({ language }) => language) ?? services.language();
}
