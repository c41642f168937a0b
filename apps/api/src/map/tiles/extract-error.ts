/** A file that cannot become a street map. The message tells the operator why, and what to do. */
export class ExtractError extends Error {
  override name = "ExtractError";
}
