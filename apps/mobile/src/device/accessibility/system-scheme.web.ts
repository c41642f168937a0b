import type { Scheme } from "@watch/shared/design/colours";

const DARK = "(prefers-color-scheme: dark)";

// Chromium drops a query's change event if its value is read first, so the one that is watched is never read.
const watched = matchMedia(DARK);

export function readSystemScheme(): Scheme {
  return matchMedia(DARK).matches ? "dark" : "light";
}

export function watchSystemScheme(onChange: () => void): () => void {
  watched.addEventListener("change", onChange);
  return () => watched.removeEventListener("change", onChange);
}
