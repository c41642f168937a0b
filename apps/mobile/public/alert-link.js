// For the server's page behind an alert's link: keeps it current, and repeats an answer until it arrives.
const REFRESH_MS = 4000;
const TIMEOUT_MS = 10_000;
/** A shaky finger's second tap must not take the answer back. */
const DOUBLE_TAP_MS = 600;

/** The buttons' queries that the server has yet to confirm, oldest first. */
const unsent = [];
let shown;
let lastTapAt = -Infinity;
let timer;
let isRunning = false;

function warn(templateId) {
  document.querySelector("main > .warning")?.remove();
  const warning = templateId && document.getElementById(templateId)?.content.cloneNode(true);
  if (warning) document.querySelector("main").append(warning);
}

async function load(query) {
  const abort = new AbortController();
  setTimeout(() => abort.abort(), TIMEOUT_MS);
  const method = query ? "POST" : "GET";
  const response = await fetch(location.pathname + (query ?? ""), { method, signal: abort.signal });
  // Without our header, it is a Wi-Fi login page or a proxy's error.
  if (response.status >= 500 || !response.headers.has("server-time")) throw new Error("Not our page");
  return response.text();
}

function show(text) {
  warn(null);
  for (const button of document.querySelectorAll("[aria-busy]")) button.removeAttribute("aria-busy");
  if (text === shown) return;
  shown = text;
  const page = new DOMParser().parseFromString(text, "text/html");
  const focusedId = document.activeElement?.id;
  document.title = page.title;
  document.body.replaceChildren(...page.body.children);
  if (focusedId) document.getElementById(focusedId)?.focus();
}

async function sync() {
  if (isRunning) return;
  isRunning = true;
  clearTimeout(timer);
  try {
    let text;
    do {
      const [query] = unsent;
      text = await load(query);
      if (query) unsent.shift();
    } while (unsent.length > 0);
    show(text);
  } catch {
    warn(unsent.length > 0 ? "unsent" : "stale");
  }
  isRunning = false;
  timer = setTimeout(() => void sync(), REFRESH_MS);
}

addEventListener("submit", (event) => {
  // Older Safari does not say which button it was, and posts the form by itself.
  if (!event.submitter) return;
  event.preventDefault();
  const query = event.submitter.getAttribute("formaction");
  if (query.startsWith("?retract") && event.timeStamp - lastTapAt < DOUBLE_TAP_MS) return;
  lastTapAt = event.timeStamp;
  event.submitter.setAttribute("aria-busy", "true");
  unsent.push(query);
  void sync();
});

// Opening the page is not enough to count as seen: a mail scanner does that too, scripts and all.
let isSeen = false;
for (const name of ["pointerdown", "keydown", "wheel"]) {
  addEventListener(name, ({ isTrusted, target }) => {
    // An answer counts as seen by itself.
    if (isSeen || !isTrusted || target.closest?.("button")) return;
    isSeen = true;
    navigator.sendBeacon(`${location.pathname}?give=seen`);
  });
}

addEventListener("online", () => void sync());
document.addEventListener("visibilitychange", () => document.hidden || void sync());
timer = setTimeout(() => void sync(), REFRESH_MS);
