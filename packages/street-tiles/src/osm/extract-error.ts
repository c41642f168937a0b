/** An extract that cannot be used. The message says why, and what to do. */
export class ExtractError extends Error {}

export const DAMAGED = "The extract is damaged. Download it again.";
