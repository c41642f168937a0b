import { WEB_APP_ROOT } from "@watch/shared/contracts/screens";

/** A browser opens a link by loading the page afresh, so there is only ever the first. */
export function watchLinks(onLink: (url: string) => void): () => void {
  onLink(location.href);
  return () => {};
}

export function clearAddressBar(): void {
  history.replaceState(null, "", `${WEB_APP_ROOT}/`);
}
