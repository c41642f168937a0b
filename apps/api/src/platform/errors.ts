import type { Problem } from "@watch/shared/contracts/problem";
import type { z } from "zod";

type Status = 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503;

/** A request that is turned down on purpose. Throw it anywhere: the transaction rolls back. */
export class Refusal extends Error {
  constructor(
    readonly status: Status,
    readonly problem: Problem,
  ) {
    super(problem.message);
  }
}

export function unreadable(code: string, message: string): Refusal {
  return new Refusal(400, { code, message });
}

export function signedOut(): Refusal {
  return new Refusal(401, { code: "signed_out", message: "Please sign in again." });
}

export function notAllowed(code: string, message: string): Refusal {
  return new Refusal(403, { code, message });
}

export function notFound(code: string, message: string): Refusal {
  return new Refusal(404, { code, message });
}

export function missing(thing: string): Refusal {
  return notFound("not_found", `That ${thing} does not exist, or has been deleted.`);
}

export function clash(code: string, message: string, details?: Partial<Problem>): Refusal {
  return new Refusal(409, { code, message, ...details });
}

export function idTaken(): Refusal {
  return clash("id_taken", "That id is already in use. Make a new one.");
}

export function tooLarge(message: string): Refusal {
  return new Refusal(413, { code: "too_large", message });
}

export function invalid(fields: Record<string, string>): Refusal {
  const message = Object.entries(fields)
    .map(([field, fault]) => `${field}: ${fault}`)
    .join(" ");
  return new Refusal(422, { code: "invalid", message, fields });
}

export function tooSoon(code: string, message: string, waitMs: number, details?: Partial<Problem>): Refusal {
  return new Refusal(429, { code, message, retryAfter: Math.max(1, Math.ceil(waitMs / 1000)), ...details });
}

/** For whatever was not meant to happen. It never says that something was saved. */
export function unavailable(): Refusal {
  return new Refusal(503, {
    code: "unavailable",
    message: "The server could not do that just now. Try again in a moment. In an emergency, call 112.",
  });
}

const FAULTS_LISTED = 20;

export function validate<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of parsed.error.issues.slice(0, FAULTS_LISTED)) {
    fields[path.join(".") || "body"] ??= message;
  }
  throw invalid(fields);
}
