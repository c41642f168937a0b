import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { currentLocale, t } from "@watch/shared/i18n/translate";
import { html } from "hono/html";
import { bundledFiles } from "#platform/bundled-files";
import type { Html } from "./light-page";

/** On a bad signal this is all there is for a while. It needs no script. */
function cover(): Html {
  return html`<div id="cover">
    <header>
      <h1><img src="/app/favicon.ico" alt="" width="32" height="32" />${t("Neighbourhood Watch")}</h1>
      <a class="button" href="#emergency">${t("Emergency")}</a>
    </header>
    <main>
      <p id="emergency" tabindex="-1">${t("Emergency opens in a moment. You can call 112 now.")}</p>
      <p>${t("Opening the app…")}</p>
      <noscript><p>${t("The app needs JavaScript, which is turned off in this browser.")}</p></noscript>
      <a class="button" href="tel:112">${t("Call 112")}</a>
      <p>${t("If no call starts, dial 112 on any phone.")}</p>
      <a id="reload" href="">${t("Load the app again")}</a>
    </main>
  </div>`;
}

export async function appPage(): Promise<string> {
  const built = await readFile(join(bundledFiles.webApp, "index.html"), "utf8");
  return built
    .replace(/<html lang="[^"]*"/, `<html lang="${currentLocale()}"`)
    .replace(/(?<=<title>)[^<]*/, t("Neighbourhood Watch"))
    .replace('<div id="cover"></div>', await cover());
}

export function manifest(): object {
  const icon = (name: string, size: number): object => ({
    src: `/app/icons/${name}.png`,
    sizes: `${size}x${size}`,
    type: "image/png",
  });
  return {
    id: "/app",
    lang: currentLocale(),
    name: t("Neighbourhood Watch"),
    short_name: t("Neighbours", {}, "under the app's icon"),
    start_url: "/app/",
    scope: "/app",
    display: "standalone",
    background_color: "#111827",
    theme_color: "#111827",
    icons: [icon("192", 192), icon("512", 512), { ...icon("maskable", 512), purpose: "maskable" }],
    shortcuts: [{ name: t("Emergency"), url: "/app/?shortcut#emergency", icons: [icon("emergency", 192)] }],
  };
}
