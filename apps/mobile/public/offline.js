// A service worker that keeps the app's page and scripts, so that it opens at once, with or without a connection.
// Each build writes its own version here, which makes browsers fetch the new files behind the running app.
const BUILD = { version: "", scripts: [] };
const APP_PAGE = "/app/";
const CACHE = `app-${BUILD.version}`;

// Where the browser supports static routes, API requests skip this worker, so an alert never waits for it to start.
const routes = [
  { condition: { requestDestination: "script" }, source: "cache" },
  { condition: { requestDestination: "audio" }, source: "network" },
  { condition: { requestMode: "cors" }, source: "network" },
];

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

const finders = {
  document: () => caches.match(APP_PAGE, { cacheName: CACHE }),
  script: (request) => caches.match(request),
};

self.addEventListener("install", (event) =>
  event.waitUntil(Promise.all([keepBuild(), event.addRoutes?.(routes).catch(() => {})])),
);
self.addEventListener("activate", (event) => event.waitUntil(dropOldBuilds()));
self.addEventListener("fetch", (event) => {
  const finding = finders[event.request.destination]?.(event.request);
  // If the browser's storage fails, the file still comes from the server.
  if (finding) event.respondWith(finding.catch(() => {}).then((kept) => kept ?? fetch(event.request)));
});

/** An open app is told what to show, since loading it again would disarm its sound. */
async function openTarget(target) {
  const app = (await self.clients.matchAll({ includeUncontrolled: true })).find(
    ({ url, frameType }) => frameType !== "nested" && url.startsWith(self.registration.scope),
  );
  if (!app) return self.clients.openWindow(`/app${target.path}`);
  app.postMessage(target, []);
  return app.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openTarget(event.notification.data));
});
