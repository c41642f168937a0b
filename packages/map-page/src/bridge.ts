import type { MessageFromMap, MessageToMap } from "@watch/shared/contracts/map-page";

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function tellApp(message: MessageFromMap): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, window.origin);
}

export function listenToApp(listener: (message: MessageToMap) => void): void {
  // Android delivers to the document, iOS and browsers to the window. Capturing hears both.
  window.addEventListener(
    "message",
    ({ data, source }: MessageEvent<string>) => {
      if (window.ReactNativeWebView || source === window.parent) listener(JSON.parse(data) as MessageToMap);
    },
    { capture: true },
  );
}
