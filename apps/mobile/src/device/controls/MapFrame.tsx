import { mapPageHtml } from "@watch/map-page/for-phones";
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

export type MapFrameHandle = { post(text: string): void };

export type MapFrameProps = {
  ref: Ref<MapFrameHandle>;
  label: string;
  onMessage: (text: string) => void;
  /** The page crashed or failed to load. Mount the frame again to retry. */
  onFailure: () => void;
};

const source = { html: mapPageHtml };
/** A second crash within this time is reported, not retried. */
const CRASH_LOOP_MS = 10_000;

export function MapFrame({ ref, label, onMessage, onFailure }: MapFrameProps): ReactNode {
  const webView = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ post: (text) => webView.current?.postMessage(text) }), []);

  // Both systems end a page's process to save memory, as during a call. A dead WebView cannot be used again.
  const [revivedAt, setRevivedAt] = useState(0);
  const revive = (): void =>
    Date.now() - revivedAt < CRASH_LOOP_MS ? onFailure() : setRevivedAt(Date.now());

  return (
    <WebView
      aria-label={label}
      bounces={false}
      // iOS would turn digits on the page into links that dial them.
      dataDetectorTypes={["none"]}
      key={revivedAt}
      nestedScrollEnabled
      onContentProcessDidTerminate={revive}
      onError={onFailure}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={revive}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      // Whatever is not on this list is handed to another app.
      originWhitelist={["*"]}
      ref={webView}
      setBuiltInZoomControls={false}
      source={source}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: "transparent" } });
