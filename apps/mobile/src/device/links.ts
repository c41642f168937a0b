import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

/** Reports the link that started the app, and each one that is opened while it runs. */
export function watchLinks(onLink: (url: string) => void): () => void {
  const launchLink = getLinkingURL();
  clearInitialURL();
  if (launchLink) onLink(launchLink);
  const subscription = addEventListener("url", ({ url }) => onLink(url));
  return () => subscription.remove();
}

/** A phone app has no address bar to clear. */
export function clearAddressBar(): void {}
