/** Thrown during an outbox job when trying again cannot help. */
export class GiveUp extends Error {}

/** Thrown when the mail server or gateway refuses as a whole. The job's lane then backs off. */
export class LaneDown extends Error {}
