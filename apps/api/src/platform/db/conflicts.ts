import pg from "pg";

const states = { deadlock: "40P01", goneMeanwhile: "23503", takenMeanwhile: "23505" };

function stateOf(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) return error.code;
  return error instanceof Error ? stateOf(error.cause) : undefined;
}

/** The row that a write refers to has been deleted. */
export function refersToDeletedRow(error: unknown): boolean {
  return stateOf(error) === states.goneMeanwhile;
}

/** Another transaction got in the way. Starting again sees what that one did. */
export function isRetryableConflict(error: unknown): boolean {
  return Object.values(states).includes(stateOf(error) ?? "");
}
