import type { Rest } from "./rest";

const RETRY_AFTER_MS = 1000;

/** In a browser it is a script of its own, so that the opening does not wait while that is read. */
export async function loadRest(): Promise<Rest> {
  try {
    return (await import("./rest")).rest;
  } catch {
    // The signal went during a first visit. The opening offers 112 meanwhile.
    await new Promise((resolve) => setTimeout(resolve, RETRY_AFTER_MS));
    return loadRest();
  }
}
