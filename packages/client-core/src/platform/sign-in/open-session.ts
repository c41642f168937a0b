import { accountApi } from "@watch/shared/contracts/accounts";
import { sessionApi, type SignedIn } from "@watch/shared/contracts/sessions";
import { createStore } from "zustand/vanilla";
import { type Api, createTransport } from "#platform/http/api";
import { isApiError } from "#platform/http/errors";
import { restoreCache } from "#platform/query/cache";
import { watchCached, writeCached } from "#platform/query/queries";
import type { Account, AccountPart } from "#platform/session/account";
import { type Credentials, openCredentialStore, withSessionEnded } from "#platform/session/credentials";
import type { Device } from "#platform/session/device";
import type { Session, SessionState } from "#platform/session/session";
import { eraseOtherAccounts, giveUpUnsentWrites } from "./erasure";
import { openAccount } from "./open-account";

const chosenServerKey = "server";
/** On a bad signal the sign-in screen shows after this long, and gives way if the cookie proves good. */
const COOKIE_WAIT_MS = 3000;

/** `accountParts` are started for each account, once its stored cache is back. */
export function openSession(device: Device, builtInServerUrl: string, accountParts: AccountPart[]): Session {
  const credentialStore = openCredentialStore(device.secureStorage);
  const state = createStore<SessionState>(() => ({
    restoring: true,
    serverUrl: builtInServerUrl,
    account: null,
    hasProfile: false,
  }));
  /** Who is signed in here. In a browser, another tab may since have stored someone else's credentials. */
  let current: Credentials | null = null;
  /** Outlasts `current`: deleting an account revokes its session before the app can sign out of it. */
  let latest: Credentials | null = null;
  /** True while the server has yet to say whether the browser's cookie holds a session. */
  let cookieUnchecked = false;

  async function finishSignOuts(): Promise<void> {
    for (const ended of (await credentialStore.read()).toRevoke) {
      const isOther = ({ refreshToken }: typeof ended): boolean => refreshToken !== ended.refreshToken;
      if (current && !isOther(current)) leave();
      createTransport(ended.serverUrl, device)
        .call(sessionApi.signOut, { body: ended })
        .then(() => credentialStore.change(({ toRevoke }) => ({ toRevoke: toRevoke.filter(isOther) })))
        // It stays stored, and is tried again on the next wake.
        .catch(() => {});
    }
  }

  async function enter(credentials: Credentials): Promise<Account> {
    current = latest = credentials;
    function updateStored(change: Partial<Credentials>): void {
      const { refreshToken } = credentials;
      // A handle may replace the refresh token, and signing out must then name the handle.
      Object.assign(credentials, change);
      void credentialStore.change(({ credentials: stored }) =>
        stored?.refreshToken === refreshToken ? { credentials: { ...stored, ...change } } : {},
      );
    }
    const account = openAccount(device, credentials, {
      renewed: updateStored,
      revoked: () => void (current === credentials && end(credentials)),
    });
    await restoreCache(account);
    watchCached(account, accountApi.read, {}, ({ displayName }) => {
      if (displayName === null || state.getState().hasProfile) return;
      updateStored({ hasProfile: true });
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

  async function begin({ user, ...tokens }: SignedIn): Promise<void> {
    cookieUnchecked = false;
    const { serverUrl } = state.getState();
    const credentials = { ...tokens, serverUrl, userId: user.id, hasProfile: user.displayName !== null };
    await eraseOtherAccounts(device, credentials);
    void credentialStore.change((stored) => {
      const other = stored.credentials;
      return { ...(other && other.userId !== user.id && withSessionEnded(stored, other)), credentials };
    });
    void finishSignOuts();
    writeCached(await enter(credentials), accountApi.read, {}, () => user);
  }

  /** Safari clears a site's storage after a week without a visit, but keeps the server's cookie. */
  async function resumeFromCookie(): Promise<void> {
    try {
      const resumed = await openApi(sessionApi.resume, {});
      if (cookieUnchecked) await begin(resumed);
    } catch (error) {
      // With no answer, it is tried again on the next wake.
      if (isApiError(error, 401)) cookieUnchecked = false;
    }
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
    const { credentials } = await credentialStore.change((stored) => withSessionEnded(stored, ending));
    void finishSignOuts();
    await eraseOtherAccounts(device, current ?? credentials);
  }

  const restored = (async (): Promise<void> => {
    const { credentials, toRevoke } = await credentialStore.read();
    // The app may have been killed half-way through signing out.
    if (toRevoke.length > 0) await eraseOtherAccounts(device, credentials).catch(() => {});
    void finishSignOuts();
    if (credentials) {
      await enter(credentials);
    } else {
      const chosen = await device.storage.getItem(chosenServerKey).catch(() => null);
      state.setState({ serverUrl: chosen ?? builtInServerUrl });
      // After signing out with no connection, the cookie is still there.
      cookieUnchecked = device.sessionInCookie === true && toRevoke.length === 0;
      if (cookieUnchecked) {
        await Promise.race([
          resumeFromCookie(),
          new Promise((resolve) => setTimeout(resolve, COOKIE_WAIT_MS)),
        ]);
      }
      state.setState({ restoring: false });
    }
  })();

  const openApi: Api = (...call) => createTransport(state.getState().serverUrl, device).call(...call);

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
      await begin(await openApi(sessionApi.verify, { body: { email, code } }));
    },
    async signInWith(call) {
      await restored;
      await begin(await call(openApi));
    },
    wake() {
      if (cookieUnchecked) void resumeFromCookie();
      void finishSignOuts();
      state.getState().account?.wake();
    },
    stop: () => state.getState().account?.close(),
  };
}
