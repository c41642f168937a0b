import type { SignedIn } from "@watch/shared/contracts/sessions";
import type { StoreApi } from "zustand/vanilla";
import type { Api } from "#platform/http/api";
import type { Account } from "./account";

export interface SessionState {
  /** True until the stored credentials have been read. */
  restoring: boolean;
  serverUrl: string;
  account: Account | null;
  hasProfile: boolean;
}

export interface Session {
  state: StoreApi<SessionState>;
  /** Resolves when `restoring` ends. */
  restored: Promise<void>;
  /** For the endpoints that need no token. */
  openApi: Api;
  /** Only while signed out. */
  chooseServer(serverUrl: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** For the other calls that answer with a session. */
  signInWith(call: (openApi: Api) => Promise<SignedIn>): Promise<void>;
  signOut(): Promise<void>;
  /** Call when the app comes to the front or the network returns. */
  wake(): void;
  /** Stops sockets and timers without signing out, as the app being killed would. */
  stop(): void;
}
