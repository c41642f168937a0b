import { COOKIE_HANDLE_PREFIX, type TokenPair } from "@watch/shared/contracts/sessions";
import { createTransport } from "#platform/http/api";
import { authorisedApi, keepTokens } from "#platform/http/authorised-api";
import { openSocket } from "#platform/live/socket";
import { createQueryClient } from "#platform/query/cache";
import { type Account, storagePrefix } from "#platform/session/account";
import type { Credentials } from "#platform/session/credentials";
import type { Device } from "#platform/session/device";

export function openAccount(
  device: Device,
  credentials: Credentials,
  on: { renewed(tokens: TokenPair): void; revoked(): void },
): Account {
  const { serverUrl, userId } = credentials;
  const transport = createTransport(serverUrl, device);
  const revokedListeners = new Set<() => void>();
  const tokens = keepTokens(transport, credentials, {
    ...on,
    revoked() {
      revokedListeners.forEach((listener) => listener());
      on.revoked();
    },
  });
  const prefix = storagePrefix(credentials);
  const wakeListeners = new Set<() => void>();
  const closeListeners = new Set<() => void>();
  let closed = false;

  // Format 1 stored a browser's refresh token. Any refresh moves it to the cookie.
  if (device.sessionInCookie && !credentials.refreshToken.startsWith(COOKIE_HANDLE_PREFIX)) {
    tokens.renew(credentials.accessToken).catch(() => {});
  }

  return {
    userId,
    serverUrl,
    api: authorisedApi(transport, tokens),
    accessToken: () => tokens.accessToken(),
    serverNow: () => transport.serverNow(),
    newId: () => device.newId(),
    queryClient: createQueryClient(),
    storage: {
      getItem: (key) => device.storage.getItem(prefix + key),
      // A write that was under way must not bring anything back after signing out.
      setItem: (key, value) => (closed ? Promise.resolve() : device.storage.setItem(prefix + key, value)),
      removeItem: (key) => (closed ? Promise.resolve() : device.storage.removeItem(prefix + key)),
    },
    photos: device.photos,
    live: (device.openRealtime ?? openSocket)(serverUrl, tokens),
    wake: () => wakeListeners.forEach((listener) => listener()),
    onWake: (listener) => void wakeListeners.add(listener),
    onRevoked: (listener) => void revokedListeners.add(listener),
    close: () => {
      closed = true;
      transport.close();
      wakeListeners.clear();
      closeListeners.forEach((listener) => listener());
    },
    onClose: (listener) => void closeListeners.add(listener),
  };
}
