import { type Context, createContext, use } from "react";
import { useStore } from "zustand";
import type { Account } from "./account";
import type { Session, SessionState } from "./session";

export const SessionContext: Context<Session | null> = createContext<Session | null>(null);

/** Provide it around the signed-in screens, keyed by account, so that none outlives the account it was made for. */
export const AccountContext: Context<Account | null> = createContext<Account | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("SessionContext is missing.");
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().state);
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("This screen needs someone to be signed in.");
  return account;
}
