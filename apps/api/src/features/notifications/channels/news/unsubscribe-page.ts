import { type NewsFrequency, newsFrequency } from "@watch/shared/contracts/notifications";
import { t } from "@watch/shared/i18n/translate";
import { frequencyWords, stillMailedWords } from "@watch/shared/rules/news";
import type { Hono } from "hono";
import { html } from "hono/html";
import { type Html, lightPage } from "#platform/http/light-page";
import type { HttpEnv } from "#platform/http/route";
import type { Runtime } from "#platform/runtime";
import { chooseFrequency } from "./channel";
import { findSubscriber, readFrequency, UNSUBSCRIBE_PATH } from "./subscription";

const buttons: [NewsFrequency, () => string][] = [
  ["never", () => t("Unsubscribe from news")],
  ["daily", () => t("Send news once a day")],
  ["soon", () => t("Send news soon")],
];

function choicePage(chosen: NewsFrequency): Html {
  const forms = buttons
    .filter(([frequency]) => frequency !== chosen)
    .map(
      ([frequency, label]) =>
        html`<form method="post" action="?frequency=${frequency}" class="pairs">
          <button>${label()}</button>
        </form>`,
    );
  return lightPage({
    title: t("News by e-mail"),
    body: html`<p role="status"><b>${frequencyWords[chosen]()}</b></p>
      <p>${stillMailedWords()}</p>
      ${forms}`,
  });
}

function brokenLinkPage(): Html {
  return lightPage({
    title: t("This link does not work"),
    body: html`<p>${t("To stop news by e-mail, open the app and choose Settings, then Notifications.")}</p>`,
  });
}

/** A bare POST unsubscribes, as RFC 8058 asks. GET changes nothing, since mail scanners follow links. */
export function mountUnsubscribe(app: Hono<HttpEnv>, runtime: Runtime): void {
  app.on(["GET", "POST"], `${UNSUBSCRIBE_PATH}/:key`, async (http) => {
    const userId = await findSubscriber(runtime, http.req.param("key"));
    if (!userId) return http.html(brokenLinkPage(), 404);
    if (http.req.method === "POST")
      await chooseFrequency(runtime, userId, newsFrequency.catch("never").parse(http.req.query("frequency")));
    return http.html(choicePage(await readFrequency(runtime.db, userId)));
  });
}
