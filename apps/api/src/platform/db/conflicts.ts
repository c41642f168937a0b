import pg from "pg";

const states = { deadlock: "40P01", foreignKeyViolation: "23503", uniqueViolation: "23505" };

function stateOf(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) return error.code;
  return error instanceof Error ? stateOf(error.cause) : undefined;
}

/** The row that a write refers to has been deleted. */
export function refersToDeletedRow(error: unknown): boolean {
  return stateOf(error) === states.foreignKeyViolation;
}

/** A deadlock, or a key that another transaction changed meanwhile. A new try sees that change. */
export function isRetryableConflict(error: unknown): boolean {
  return Object.values(states).includes(stateOf(error) ?? "");
}
