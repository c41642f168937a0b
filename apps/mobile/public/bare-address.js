// A service worker that leads from the server's bare address to the app, with or without a connection.
// Nothing else outside /app is its business, and skips it where the browser supports static routes.
const routes = [{ condition: { urlPattern: { pathname: "/(.+)" } }, source: "network" }];

self.addEventListener("install", (event) =>
  event.waitUntil(Promise.all([self.skipWaiting(), event.addRoutes?.(routes).catch(() => {})])),
);
self.addEventListener("fetch", (event) => {
  if (new URL(event.request.url).pathname === "/") event.respondWith(Response.redirect("/app/"));
});
