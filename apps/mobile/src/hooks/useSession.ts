import type { Account, Membership } from "@staff-payroll/api/accounts";
import { useStore } from "zustand";

import { membershipOf } from "@/application/session";
import { services } from "@/infrastructure/wiring";

export interface SessionView {
  status: "restoring" | "signedOut" | "signedIn";
  account: Account | null;
  /** The current store and the role in it; null for an account with no store yet. */
  membership: Membership | null;
  signIn: (token: string, account: Account) => Promise<void>;
  /** Revokes the token, and erases the account's cache and unsent writes. */
  signOut: () => Promise<void>;
  chooseStore: (storeId: string) => Promise<void>;
}

export function useSession(): SessionView {
  const { state, signIn, signOut, chooseStore } = services.session;
  const { isRestored, signedIn } = useStore(state);
  const known = signedIn ? "signedIn" : "signedOut";
  return {
    status: isRestored ? known : "restoring",
    account: signedIn?.account ?? null,
    membership: membershipOf(signedIn),
    signIn,
    signOut,
    chooseStore,
  };
}

export function useIsOwner(): boolean {
  return useSession().membership?.role === "owner";
}
