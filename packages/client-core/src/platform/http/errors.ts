import type { Problem } from "@watch/shared/contracts/problem";
import { t } from "@watch/shared/i18n/translate";

/** An error response from our server. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
  ) {
    super(problem.message);
  }
}

/** No response came from our server: no signal, a timeout, a Wi-Fi login page. It may still have got the request. */
export class NetworkError extends Error {
  constructor(message: string = t("No connection to the server. Check your signal and try again.")) {
    super(message);
  }
}

export function isApiError(error: unknown, status?: number): error is ApiError {
  return error instanceof ApiError && (status === undefined || error.status === status);
}

/** The same request would fail again, so retrying it is no use. */
export function isFinalError(error: unknown): error is ApiError {
  return isApiError(error) && error.status < 500 && error.status !== 429;
}

export function errorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof NetworkError
    ? error.message
    : t("Something went wrong. Please try again.");
}
