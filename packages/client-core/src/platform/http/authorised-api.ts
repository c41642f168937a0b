import { sessionApi, type TokenPair } from "@watch/shared/contracts/sessions";
import type { Api, CallOptions, Transport } from "./api";
import { isApiError } from "./errors";

export interface Tokens {
  accessToken(): string;
  /** Replaces an access token that the server rejected, unless that has happened already. */
  renew(rejected: string, options?: CallOptions): Promise<void>;
}

export function keepTokens(
  transport: Transport,
  initial: TokenPair,
  on: { renewed(tokens: TokenPair): void; revoked(): void },
): Tokens {
  let tokens = initial;
  return {
    accessToken: () => tokens.accessToken,
    // Racing refreshes are harmless, so none waits for another: an alert must not queue behind a hung one.
    async renew(rejected, options) {
      if (rejected !== tokens.accessToken) return;
      try {
        tokens = await transport.call(
          sessionApi.refresh,
          { body: { refreshToken: tokens.refreshToken } },
          options,
        );
        on.renewed(tokens);
      } catch (error) {
        // Only the server's own rejection signs someone out, never a timeout or a fault.
        if (isApiError(error, 401)) on.revoked();
        throw error;
      }
    },
  };
}

export function authorisedApi(transport: Transport, tokens: Tokens): Api {
  return async (endpoint, input, options) => {
    const accessToken = tokens.accessToken();
    try {
      return await transport.call(endpoint, input, { ...options, accessToken });
    } catch (error) {
      if (!isApiError(error, 401)) throw error;
      await tokens.renew(accessToken, options);
      return transport.call(endpoint, input, { ...options, accessToken: tokens.accessToken() });
    }
  };
}
