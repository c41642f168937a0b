/** A failure whose message tells the operator what to do. It is printed alone, without a stack trace. */
export class OperatorError extends Error {}
