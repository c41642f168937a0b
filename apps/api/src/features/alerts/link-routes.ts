import { responseStatus } from "@watch/shared/contracts/alerts";
import { alertLinkPath } from "@watch/shared/contracts/screens";
import { currentLanguage } from "@watch/shared/i18n/translate";
import { isAnswer } from "@watch/shared/rules/alert-response";
import type { Hono } from "hono";
import { compress } from "hono/compress";
import { languageOf } from "#features/accounts/language";
import { HttpError } from "#platform/errors";
import type { HttpEnv } from "#platform/http/route";
import { inLanguage } from "#platform/language";
import type { Runtime } from "#platform/runtime";
import { readAlert } from "./lists";
import { listReplies } from "./replies";
import { respond, retractAnswer } from "./responses";
import { findLinkHolder, type LinkHolder } from "./link-access";
import { alertPage, endedLinkPage, unavailablePage } from "./link-page";

const REPLIES_SHOWN = 10;

/** Each button states what it wants, so that sending it twice does no harm. */
async function record(
  runtime: Runtime,
  { alertId, userId, channel }: LinkHolder,
  form: Record<string, string>,
): Promise<void> {
  const given = responseStatus.safeParse(form.give).data;
  const retracted = responseStatus.safeParse(form.retract).data;
  try {
    if (given) await respond(runtime, userId, alertId, given, channel);
    else if (retracted && isAnswer(retracted)) await retractAnswer(runtime, userId, alertId, retracted);
  } catch (error) {
    // The alert has just ended, which the page goes on to show.
    if (!(error instanceof HttpError)) throw error;
  }
}

/** The page behind an alert's link. GET changes nothing, since mail scanners follow links. */
export function mountAlertLinks(app: Hono<HttpEnv>, runtime: Runtime): void {
  app.on(["GET", "POST"], alertLinkPath(":key"), compress(), async (http) => {
    const key = (http.req.param("key") ?? "").toLowerCase().replace(/\W+$/, "");
    try {
      const holder = await findLinkHolder(runtime, key);
      if (!holder) return await http.html(endedLinkPage(), 404);
      if (http.req.method === "POST") {
        await record(runtime, holder, http.req.query());
        return http.redirect(alertLinkPath(key), 303);
      }
      const { userId, alertId } = holder;
      const alert = await readAlert(runtime, userId, alertId);
      const { items: replies } = await listReplies(runtime, userId, alertId, { limit: REPLIES_SHOWN });
      const language = (await languageOf(runtime, holder)) ?? currentLanguage();
      return await http.html(inLanguage(language, () => alertPage(alert, replies, runtime.clock.now())));
    } catch (error) {
      runtime.log.error({ err: error }, "an alert's link failed");
      return http.html(unavailablePage(), 503);
    }
  });
}
