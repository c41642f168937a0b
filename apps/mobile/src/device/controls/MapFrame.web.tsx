import { mapPageHtml } from "@watch/map-page/for-web";
import { type ReactNode, useImperativeHandle, useLayoutEffect, useRef } from "react";
import type { MapFrameProps } from "./MapFrame";

const page = mapPageHtml(process.env.EXPO_BASE_URL ?? "");

export function MapFrame({ ref, label, onMessage, onFailure }: MapFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ post: (text) => frame.current?.contentWindow?.postMessage(text, window.origin) }),
    [],
  );

  useLayoutEffect(() => {
    function hear({ source, data }: MessageEvent<string>): void {
      if (source === frame.current?.contentWindow) onMessage(data);
    }
    window.addEventListener("message", hear);
    return () => window.removeEventListener("message", hear);
  }, [onMessage]);

  return (
    // oxlint-disable-next-line react/iframe-missing-sandbox -- our own page, under the same security policy
    <iframe
      // A frame reports no error when its script fails to load, but the map is then missing.
      onLoad={({ currentTarget }) => currentTarget.contentDocument?.querySelector(".map") ?? onFailure()}
      ref={frame}
      srcDoc={page}
      style={{ position: "absolute", width: "100%", height: "100%", border: 0 }}
      title={label}
    />
  );
}
