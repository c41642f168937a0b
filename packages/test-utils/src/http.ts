import axios from "axios";

export interface Reply {
  status: number;
  headers: Record<string, string>;
  // Tests read responses as an outside program would, without our types.
  // oxlint-disable-next-line typescript/no-explicit-any
  body: any;
}

type Send = (path: string, body?: unknown, headers?: Record<string, string>) => Promise<Reply>;

/** Plain HTTP that never throws for a status. An object is sent as JSON; bytes and forms go as they are. */
export type HttpClient = Record<"get" | "post" | "put" | "patch" | "delete", Send>;

export function httpClient(
  request: (...call: [method: string, ...Parameters<Send>]) => Promise<Reply>,
): HttpClient {
  const sender =
    (method: string): Send =>
    (...call) =>
      request(method, ...call);
  return {
    get: sender("GET"),
    post: sender("POST"),
    put: sender("PUT"),
    patch: sender("PATCH"),
    delete: sender("DELETE"),
  };
}

export async function request(
  url: string,
  method: string,
  body?: unknown,
  headers: Record<string, string> = {},
): Promise<Reply> {
  const response = await axios.request({
    url,
    method,
    data: body,
    // A kept connection would fail the first request after a restart.
    headers: { connection: "close", ...headers },
    adapter: "http",
    proxy: false,
    maxRedirects: 0,
    responseType: "arraybuffer",
    validateStatus: () => true,
  });
  const bytes = Buffer.from(response.data as ArrayBuffer);
  const isJson = String(response.headers["content-type"]).startsWith("application/json");
  return {
    status: response.status,
    headers: Object.fromEntries(Object.entries(response.headers)) as Record<string, string>,
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

export function visitor({ url }: { url: string }, accessToken?: string): HttpClient {
  return httpClient((method, path, body, headers) =>
    request(url + path, method, body, {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...headers,
    }),
  );
}

/** The body of a call that a test's set-up needs to succeed. */
export async function ok(pending: Promise<Reply>): Promise<Reply["body"]> {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`Expected success but got ${status}: ${JSON.stringify(body)}`);
  return body;
}
