/** Browsers allow this over HTTPS and on localhost. Elsewhere the app needs a connection to open. */
export function prepareOfflineStart(): void {
  if (!__DEV__ && "serviceWorker" in navigator)
    navigator.serviceWorker.register("/app/offline.js", { scope: "/app" }).catch(() => {});
}
