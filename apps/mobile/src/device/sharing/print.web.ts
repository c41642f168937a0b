import { t } from "@watch/shared/i18n/translate";

const frameId = "printed-page";

/** In a browser expo-print prints the app itself, so the page goes into a frame out of sight. */
export function printPage(html: string): Promise<void> {
  // The last frame is removed only now, since some browsers read it after `print` has returned.
  document.getElementById(frameId)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: frameId,
    title: t("Page to print"),
    ariaHidden: "true",
    tabIndex: -1,
    srcdoc: html,
  });
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  return new Promise((resolve) => {
    frame.addEventListener("load", () => resolve(frame.contentWindow?.print()));
    document.body.append(frame);
  });
}
