import type { Language } from "@staff-payroll/labour-law/language";
import type { StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

import type { StoragePort } from "@/domain/storage";

type Scheme = "light" | "dark";

/** These belong to the phone, and outlast a sign-out. Null follows the device. */
export interface Preferences {
  language: Language | null;
  scheme: Scheme | null;
  setLanguage: (language: Language | null) => void;
  setScheme: (scheme: Scheme | null) => void;
}

export type PreferenceStore = StoreApi<Preferences> & {
  persist: { rehydrate(): Promise<void> | void };
};

export function createPreferences(storage: StoragePort): PreferenceStore {
  return createStore<Preferences>()(
    persist(
      (set) => ({
        language: null,
        scheme: null,
        setLanguage: (language) => void set({ language }),
        setScheme: (scheme) => void set({ scheme }),
      }),
      {
        name: "preferences",
        skipHydration: true,
        storage: createJSONStorage(() => ({
          getItem: (key) => storage.read(key),
          setItem: (key, value) => storage.write(key, value),
          removeItem: (key) => storage.remove(key),
        })),
      },
    ),
  );
}
