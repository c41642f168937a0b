/** Thrown during an outbox job when trying again cannot help. */
export class GiveUp extends Error {}
