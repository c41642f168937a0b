// A service worker that keeps the app's one page, so that it opens with no connection.
// Its scripts never change under their names, and come from the browser's own cache.
const APP_PAGE = "/app/";
// Someone may be opening the app to press Emergency.
const PATIENCE_MS = 1000;

async function appPage() {
  const cache = await caches.open("app-page");
  const kept = await cache.match(APP_PAGE);
  try {
    const fresh = await fetch(APP_PAGE, { signal: kept && AbortSignal.timeout(PATIENCE_MS) });
    if (!fresh.ok) return kept ?? fresh;
    // Full storage must not leave someone with an older page.
    await cache.put(APP_PAGE, fresh.clone()).catch(() => {});
    return fresh;
  } catch {
    return kept ?? Response.error();
  }
}

// Where the browser offers it, scripts and API calls go straight out. An alert must not wait for this worker to wake.
const straightOut = ["cors", "no-cors"].map((requestMode) => ({
  condition: { requestMode },
  source: "network",
}));

self.addEventListener("install", (event) =>
  event.waitUntil(Promise.all([appPage(), event.addRoutes?.(straightOut).catch(() => {})])),
);
self.addEventListener("fetch", (event) => {
  // If the browser's storage fails, the page still comes from the server.
  if (event.request.destination === "document")
    event.respondWith(appPage().catch(() => fetch(event.request)));
});
