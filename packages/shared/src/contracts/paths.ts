import { type Endpoint, fillPath, type ParamsOf } from "./endpoint";

/** Names cached responses that have changed. Only this file makes one. */
export type ApiPath = string & { readonly brand: "ApiPath" };

type ParamsArgument<E extends Endpoint> = [keyof ParamsOf<E>] extends [never] ? [] : [params: ParamsOf<E>];

/** The endpoint's responses, whatever their query. */
export function pathOf<E extends Endpoint>(endpoint: E, ...[params]: ParamsArgument<E>): ApiPath {
  return fillPath(endpoint.path, params as Record<string, string> | undefined) as ApiPath;
}

/** The endpoint's responses, and those of every path below it. */
export function pathsUnder<E extends Endpoint>(endpoint: E, ...params: ParamsArgument<E>): ApiPath {
  return `${pathOf(endpoint, ...params)}/*` as ApiPath;
}

export const everyPath = "/*" as ApiPath;

/** Whether `pattern`, made by `pathOf` or `pathsUnder`, names the response that is cached under `path`. */
export function coversPath(pattern: string, path: string): boolean {
  return pattern.endsWith("/*") ? `${path}/`.startsWith(pattern.slice(0, -1)) : path === pattern;
}
