import { WEB_APP_ROOT } from "@watch/shared/contracts/screens";

/** Each build has its own service worker (public/offline.js). `running` is the one for this page's build. */
let workers: { registration: ServiceWorkerRegistration; running: ServiceWorker | null } | undefined;

/** Browsers allow this over HTTPS and on localhost. Elsewhere the app needs a connection to open. */
export function prepareOfflineStart(language: string): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const { serviceWorker } = navigator;
  const { controller } = serviceWorker;
  // Another address makes the worker store the page again, with its cover in that language.
  const query = language === "en" ? "" : `?${language}`;
  serviceWorker.register(`${WEB_APP_ROOT}/offline.js${query}`, { scope: WEB_APP_ROOT }).catch(() => {});
  void serviceWorker.ready.then((registration) => {
    workers ??= { registration, running: controller ?? registration.active };
    serviceWorker.register(`${WEB_APP_ROOT}/bare-address.js`, { scope: "/" }).catch(() => {});
  });
}

/** Has the browser download a newer build in the background, if the server has one. */
export function checkForNewBuild(): void {
  workers?.registration.update().catch(() => {});
}

/** A worker is active only once its whole build is stored, so the reload needs no network. Typed text stops it. */
export function reloadIfNewBuild(): void {
  if (!workers || workers.registration.active === workers.running) return;
  const fields = document.querySelectorAll<HTMLInputElement>("textarea, input:not([type=checkbox])");
  if ([...fields].every(({ value }) => value === "")) location.reload();
}
