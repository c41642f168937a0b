const KEEP_FOR_MS = 7000;

// Screen readers only follow a live region that was in the page before its text changed.
const region = document.body.appendChild(document.createElement("div"));
region.setAttribute("aria-live", "assertive");
region.style.cssText = "position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";

export function announce(words: string): void {
  // A labelled image is read out without the words standing twice in the page's text.
  const entry = region.appendChild(document.createElement("div"));
  entry.setAttribute("role", "img");
  entry.setAttribute("aria-label", words);
  setTimeout(() => entry.remove(), KEEP_FOR_MS);
}
