import { type ResponseOf, type Endpoint, fillPath, type InputOf } from "@watch/shared/contracts/endpoint";
import { problem } from "@watch/shared/contracts/problem";
import { serverTimeHeader } from "@watch/shared/contracts/server";
import { sessionCookieHeader } from "@watch/shared/contracts/sessions";
import { tolerant } from "@watch/shared/contracts/tolerance";
import { currentLanguage, t } from "@watch/shared/i18n/translate";
import axios, { type AxiosResponse } from "axios";
import { ApiError, NetworkError } from "./errors";

export interface CallOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Calls an endpoint. Resolves with a response that matches its contract, or throws `ApiError` or `NetworkError`. */
export type Api = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: CallOptions,
) => Promise<ResponseOf<E>>;

export interface RawInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export interface Transport {
  call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    options?: CallOptions & { accessToken?: string },
  ): Promise<ResponseOf<E>>;
  /** The server's time, estimated from its last response. The phone's own clock may be hours off. */
  serverNow(): Date;
  /** Cancels the requests under way, and all later ones. */
  close(): void;
}

const DEFAULT_TIMEOUT_MS = 15_000;

function readResponse(
  { response: responseSchema, download }: Endpoint,
  { status, data, headers }: AxiosResponse<unknown>,
): unknown {
  // A response without our header is from something else, such as a hotel's Wi-Fi login page.
  if (!headers[serverTimeHeader]) throw new NetworkError();
  if (status >= 300) {
    const error = problem.safeParse(
      download ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data,
    );
    throw error.success ? new ApiError(status, error.data) : new NetworkError();
  }
  if (!responseSchema) return download ? data : undefined;
  const parsed = tolerant(responseSchema).safeParse(data);
  if (!parsed.success)
    throw new NetworkError(t("The app could not read the server's answer. Update or reload the app."));
  return parsed.data;
}

export function createTransport(
  serverUrl: string,
  { sessionInCookie }: { sessionInCookie?: boolean } = {},
): Transport {
  // A token, because each request has a signal of its own and Hermes cannot combine two.
  const closing = axios.CancelToken.source();
  const client = axios.create({
    baseURL: serverUrl,
    validateStatus: () => true,
    cancelToken: closing.token,
    headers: sessionInCookie ? { [sessionCookieHeader]: "1" } : {},
    // No cookie can be read by a script, and looking for one would hold up every request in a browser.
    withXSRFToken: false,
  });
  let clockOffsetMs = 0;
  return {
    serverNow: () => new Date(Date.now() + clockOffsetMs),
    close: () => closing.cancel(),
    async call(endpoint, input, { accessToken, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const { params, query, body } = input as RawInput;
      const response = await client
        .request<unknown>({
          method: endpoint.method,
          url: fillPath(endpoint.path, params),
          params: query,
          data: body,
          headers: {
            "Accept-Language": currentLanguage(),
            ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
            ...(endpoint.upload && { "Content-Type": endpoint.upload.mediaType }),
          },
          responseType: endpoint.download ? "arraybuffer" : "json",
          timeout: timeoutMs,
          signal,
        })
        .catch(() => {
          throw new NetworkError();
        });
      const serverTime = Date.parse(String(response.headers[serverTimeHeader]));
      // A download may come from the HTTP cache, with the time at which it was first fetched.
      if (serverTime && !endpoint.download) clockOffsetMs = serverTime - Date.now();
      return readResponse(endpoint, response) as ResponseOf<typeof endpoint>;
    },
  };
}
