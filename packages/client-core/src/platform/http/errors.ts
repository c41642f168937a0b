import type { Problem } from "@watch/shared/contracts/problem";

/** Our server answered, and said no. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
  ) {
    super(problem.message);
  }
}

/** No answer came from our server: no signal, a timeout, a Wi-Fi login page. It may still have got the request. */
export class Unreachable extends Error {
  constructor(message: string = "No connection to the server. Check your signal and try again.") {
    super(message);
  }
}

export function isRefused(error: unknown, status?: number): error is Refused {
  return error instanceof Refused && (status === undefined || error.status === status);
}

/** The same request would be turned down again, so retrying it is no use. */
export function isFinalRefusal(error: unknown): error is Refused {
  return isRefused(error) && error.status < 500 && error.status !== 429;
}

export function failureMessage(error: unknown): string {
  return error instanceof Refused || error instanceof Unreachable
    ? error.message
    : "Something went wrong. Please try again.";
}
