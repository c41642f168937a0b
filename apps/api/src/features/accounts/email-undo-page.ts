import { WEB_APP_ROOT } from "@watch/shared/contracts/screens";
import { t } from "@watch/shared/i18n/translate";
import type { Hono } from "hono";
import { html } from "hono/html";
import { type Html, lightPage } from "#platform/http/light-page";
import type { HttpEnv } from "#platform/http/route";
import type { Runtime } from "#platform/runtime";
import { findFormerEmail, UNDO_PATH, undoEmailChange } from "./email-undo";
import { rowIdIn } from "./link-tokens";

function questionPage(): Html {
  return lightPage({
    title: t("Undo the change of e-mail address?"),
    body: html`<p>
        ${t("Your account goes back to the address that got this link, and every device is signed out.")}
      </p>
      <p>${t("If you have made a new account with that address since, the new account loses it.")}</p>
      <form method="post" class="pairs"><button>${t("Undo the change")}</button></form>`,
  });
}

function donePage(): Html {
  return lightPage({
    title: t("Your old address is back"),
    tone: "good",
    body: html`<p>
        ${t("Every device is signed out. Sign in again, then check your home address and mobile number in Settings.")}
      </p>
      <a class="button" href="${WEB_APP_ROOT}/">${t("Sign in")}</a>`,
  });
}

function brokenLinkPage(): Html {
  return lightPage({
    title: t("This link does not work"),
    body: html`<p>
        ${t("It has been used or has expired. If you cannot get into your account, tell your coordinator.")}
      </p>
      <a class="button" href="${WEB_APP_ROOT}/">${t("Sign in")}</a>`,
  });
}

/** GET changes nothing, since mail scanners follow links. */
export function mountEmailUndo(app: Hono<HttpEnv>, runtime: Runtime): void {
  app.on(["GET", "POST"], UNDO_PATH, async (http) => {
    const id = rowIdIn(runtime.secrets, "undo e-mail change", http.req.query("token") ?? "");
    const former = id && (await findFormerEmail(runtime.db, id, runtime.clock.now()));
    if (former && http.req.method !== "POST") return http.html(questionPage());
    if (former && (await undoEmailChange(runtime, former))) return http.html(donePage());
    return http.html(brokenLinkPage(), 404);
  });
}
