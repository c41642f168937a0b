import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

/** Reports the link that started the app, and each one that is opened while it runs. */
export function watchLinks(onLink: (url: string) => void): () => void {
  function take(url: string | null): void {
    // Each link is also kept as the launch link, and would open again when Android rebuilds the screen.
    clearInitialURL();
    if (url) onLink(url);
  }
  take(getLinkingURL());
  const subscription = addEventListener("url", ({ url }) => take(url));
  return () => subscription.remove();
}

/** A phone app has no address bar to clear. */
export function clearAddressBar(): void {}
