import { sessionApi } from "@watch/shared/contracts/sessions";
import { accountApi } from "@watch/shared/contracts/accounts";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Api, createTransport } from "#platform/http/api";
import { restoreCache } from "#platform/query/cache";
import { watchCached, writeCached } from "#platform/query/queries";
import { type Account, openAccount } from "./account";
import { accountParts } from "../../account-parts";
import type { Device } from "./device";
import { eraseOtherAccounts, giveUpUnsentWrites } from "./erasure";
import { type Credentials, openVault, withSessionEnded } from "./vault";

export interface SessionState {
  /** True until the vault has been read. */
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
  signOut(): Promise<void>;
  /** Call when the app comes to the front or the network returns. */
  wake(): void;
  /** Stops sockets and timers without signing out, as the app being killed would. */
  stop(): void;
}

const chosenServerKey = "server";

export function startSession(device: Device, builtInServerUrl: string): Session {
  const vault = openVault(device.vault);
  const state = createStore<SessionState>(() => ({
    restoring: true,
    serverUrl: builtInServerUrl,
    account: null,
    hasProfile: false,
  }));
  /** Who is signed in here. In a browser, the vault may by now hold another tab's person. */
  let current: Credentials | null = null;
  /** Outlasts `current`: deleting an account revokes its session before the app can sign out of it. */
  let latest: Credentials | null = null;

  async function finishSignOuts(): Promise<void> {
    for (const ended of (await vault.read()).toRevoke) {
      const isOther = ({ refreshToken }: typeof ended): boolean => refreshToken !== ended.refreshToken;
      if (current && !isOther(current)) leave();
      createTransport(ended.serverUrl)
        .call(sessionApi.signOut, { body: ended })
        .then(() => vault.change(({ toRevoke }) => ({ toRevoke: toRevoke.filter(isOther) })))
        // It stays in the vault for the next wake.
        .catch(() => {});
    }
  }

  async function enter(credentials: Credentials): Promise<Account> {
    current = latest = credentials;
    const amend = (change: Partial<Credentials>): void =>
      void vault.change(({ credentials: stored }) =>
        stored?.refreshToken === credentials.refreshToken ? { credentials: { ...stored, ...change } } : {},
      );
    const account = openAccount(device, credentials, {
      renewed: amend,
      revoked: () => void (current === credentials && end(credentials)),
    });
    await restoreCache(account);
    watchCached(account, accountApi.read, {}, ({ displayName }) => {
      if (displayName === null || state.getState().hasProfile) return;
      amend({ hasProfile: true });
      state.setState({ hasProfile: true });
    });
    for (const start of accountParts) start(account);
    state.setState({
      restoring: false,
      account,
      serverUrl: account.serverUrl,
      hasProfile: credentials.hasProfile,
    });
    return account;
  }

  function leave(): void {
    current = null;
    state.getState().account?.close();
    state.setState({ account: null, hasProfile: false });
  }

  async function signOut(): Promise<void> {
    const ending = latest;
    if (!ending) return;
    leave();
    // Storage that fails must not keep anyone signed in.
    await giveUpUnsentWrites(device, ending).catch(() => {});
    await end(ending);
  }

  async function end(ending: Credentials): Promise<void> {
    if (current === ending) leave();
    const { credentials } = await vault.change((stored) => withSessionEnded(stored, ending));
    void finishSignOuts();
    await eraseOtherAccounts(device, current ?? credentials);
  }

  const restored = (async (): Promise<void> => {
    const { credentials, toRevoke } = await vault.read();
    // The app may have been killed half-way through signing out.
    if (toRevoke.length > 0) await eraseOtherAccounts(device, credentials).catch(() => {});
    void finishSignOuts();
    if (credentials) {
      await enter(credentials);
    } else {
      const chosen = await device.storage.getItem(chosenServerKey).catch(() => null);
      state.setState({ restoring: false, serverUrl: chosen ?? builtInServerUrl });
    }
  })();

  const openApi: Api = (...call) => createTransport(state.getState().serverUrl).call(...call);

  return {
    state,
    restored,
    openApi,
    signOut,
    async chooseServer(serverUrl) {
      await restored;
      if (current) throw new Error("Sign out before changing the server.");
      await device.storage.setItem(chosenServerKey, serverUrl);
      state.setState({ serverUrl });
    },
    async signIn(email, code) {
      await restored;
      const { serverUrl } = state.getState();
      const { user, ...tokens } = await openApi(sessionApi.verify, { body: { email, code } });
      const credentials = { ...tokens, serverUrl, userId: user.id, hasProfile: user.displayName !== null };
      await eraseOtherAccounts(device, credentials);
      void vault.change((stored) => {
        const other = stored.credentials;
        return { ...(other && other.userId !== user.id && withSessionEnded(stored, other)), credentials };
      });
      void finishSignOuts();
      writeCached(await enter(credentials), accountApi.read, {}, () => user);
    },
    wake() {
      void finishSignOuts();
      state.getState().account?.wake();
    },
    stop: () => state.getState().account?.close(),
  };
}
