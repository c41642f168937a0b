import { destination as destinationFor, type DestinationStream, type Logger, pino } from "pino";

/** E-mail addresses, coordinates and phone numbers. */
const privateDetail = /[^\s<>"']+@[^\s<>"']+|-?\d+\.\d{3,}|\+\d{7,}/g;

/** Drizzle's errors quote the query's values and SMTP's quote the recipient, so only the root cause is kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  if (error.cause instanceof Error) return describeError(error.cause);
  return {
    type: error.name,
    code: "code" in error ? error.code : undefined,
    message: error.message.replace(privateDetail, "[hidden]"),
    stack: error.stack?.split("\n").filter((frame) => /^\s+at /.test(frame)),
  };
}

/** A log that cannot be written, as on a full disk, loses lines and stops nothing. */
function standardOutput(): DestinationStream {
  return destinationFor({ sync: true, maxLength: 1024 * 1024 }).on("error", () => {});
}

export function createLog(destination: DestinationStream = standardOutput()): Logger {
  return pino(
    { base: undefined, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}
