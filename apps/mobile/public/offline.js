// A service worker that keeps the app's page and scripts, so that it opens at once, with or without a connection.
// Each build writes its own version here, which makes browsers fetch the new files behind the running app.
const BUILD = { version: "", scripts: [] };
const APP_PAGE = "/app/";
const CACHE = `app-${BUILD.version}`;

// Where the browser offers it, API calls and sounds go straight out. An alert must not wait for this worker to wake.
const straightOut = [{ requestMode: "cors" }, { requestDestination: "audio" }].map((condition) => ({
  condition,
  source: "network",
}));

/** All or nothing, so a page is never kept without its scripts. */
async function keepBuild() {
  const cache = await caches.open(CACHE);
  await cache.addAll([APP_PAGE, ...BUILD.scripts]);
  await self.skipWaiting();
}

/** The build before this one stays, since a tab that is still open may yet ask for its map. */
async function dropOldBuilds() {
  const others = (await caches.keys()).filter((name) => name.startsWith("app-") && name !== CACHE);
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
}

/** The browser's own cache starts a script sooner than ours, but may drop it at any time. */
async function keptScript({ url }) {
  const cached = await fetch(url, { cache: "only-if-cached", mode: "same-origin" }).catch(() => {});
  return cached?.ok ? cached : caches.match(url);
}

const finders = {
  document: () => caches.match(APP_PAGE, { cacheName: CACHE }),
  script: keptScript,
};

self.addEventListener("install", (event) =>
  event.waitUntil(Promise.all([keepBuild(), event.addRoutes?.(straightOut).catch(() => {})])),
);
self.addEventListener("activate", (event) => event.waitUntil(dropOldBuilds()));
self.addEventListener("fetch", (event) => {
  const finding = finders[event.request.destination]?.(event.request);
  // If the browser's storage fails, the file still comes from the server.
  if (finding) event.respondWith(finding.catch(() => {}).then((kept) => kept ?? fetch(event.request)));
});
