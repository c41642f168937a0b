import type { Problem } from "@watch/shared/contracts/problem";
import { t } from "@watch/shared/i18n/translate";
import type { z } from "zod";

type Status = 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503;

/** An expected error, which is sent to the client. Throw it anywhere: the transaction rolls back. */
export class HttpError extends Error {
  constructor(
    readonly status: Status,
    readonly problem: Problem,
  ) {
    super(problem.message);
  }
}

export function badRequest(code: string, message: string): HttpError {
  return new HttpError(400, { code, message });
}

export function unauthorized(): HttpError {
  return new HttpError(401, { code: "signed_out", message: t("Please sign in again.") });
}

export function forbidden(code: string, message: string): HttpError {
  return new HttpError(403, { code, message });
}

export function notFound(code: string, message: string): HttpError {
  return new HttpError(404, { code, message });
}

export function missing(): HttpError {
  return notFound("not_found", t("This does not exist, or has been deleted."));
}

export function conflict(code: string, message: string, details?: Partial<Problem>): HttpError {
  return new HttpError(409, { code, message, ...details });
}

export function idTaken(): HttpError {
  return conflict("id_taken", t("That id is already in use. Make a new one."));
}

export function tooLarge(message: string): HttpError {
  return new HttpError(413, { code: "too_large", message });
}

export function invalid(fields: Record<string, string>): HttpError {
  const message = Object.entries(fields)
    .map(([field, error]) => `${field}: ${error}`)
    .join(" ");
  return new HttpError(422, { code: "invalid", message, fields });
}

export function tooManyRequests(
  code: string,
  message: string,
  waitMs: number,
  details?: Partial<Problem>,
): HttpError {
  return new HttpError(429, { code, message, retryAfter: Math.max(1, Math.ceil(waitMs / 1000)), ...details });
}

/** The response to any unexpected error. The write may or may not have been saved. */
export function unavailable(): HttpError {
  return new HttpError(503, {
    code: "unavailable",
    message: t("The server could not do that just now. Try again in a moment. In an emergency, call 112."),
  });
}

const MOST_FIELD_ERRORS = 20;

export function validate<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of parsed.error.issues.slice(0, MOST_FIELD_ERRORS)) {
    fields[path.join(".") || "body"] ??= message;
  }
  throw invalid(fields);
}
