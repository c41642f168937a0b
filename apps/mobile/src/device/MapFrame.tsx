import { mapPageHtml } from "@watch/map-page/for-phones";
import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

export type MapFrameHandle = { post(text: string): void };

export type MapFrameProps = {
  ref: Ref<MapFrameHandle>;
  label: string;
  onMessage: (text: string) => void;
  /** The page is gone, or never came. Mount the frame again to retry. */
  onFailure: () => void;
};

const source = { html: mapPageHtml };

export function MapFrame({ ref, label, onMessage, onFailure }: MapFrameProps): ReactNode {
  const webView = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ post: (text) => webView.current?.postMessage(text) }), []);

  return (
    <WebView
      aria-label={label}
      bounces={false}
      nestedScrollEnabled
      onContentProcessDidTerminate={onFailure}
      onError={onFailure}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={onFailure}
      originWhitelist={["*"]}
      ref={webView}
      setBuiltInZoomControls={false}
      source={source}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: "transparent" } });
