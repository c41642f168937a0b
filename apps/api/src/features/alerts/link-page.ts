import type { AlertReply, AlertView } from "@watch/shared/contracts/alerts";
import { screenPath, webLink } from "@watch/shared/contracts/screens";
import { t } from "@watch/shared/i18n/translate";
import { ageWords } from "@watch/shared/rules/age-words";
import { neighbourAdvice } from "@watch/shared/rules/alert-advice";
import { answerLabel, answersTo, hasAnswer, responseWords } from "@watch/shared/rules/alert-answers";
import { displayStateOf, headlineOf } from "@watch/shared/rules/alert-display";
import { type AlertFact, alertFacts } from "@watch/shared/rules/alert-facts";
import { html } from "hono/html";
import { type Html, lightPage } from "#platform/http/light-page";

const SCRIPT = webLink("", "/alert-link.js");

function callButton(): Html {
  return html`<a class="button emergency" href="tel:112">${t("Call 112")}</a>`;
}

function openInApp(path: string): Html {
  return html`<a class="button" href="${webLink("", path)}">${t("Open in the app")}</a>`;
}

function fact({ label, words, more, strong }: AlertFact): Html {
  return html`<p>
    ${label && html`<small>${label}</small>`}${strong ? html`<b>${words}</b>` : words}${more && html`<small>${more}</small>`}
  </p>`;
}

function answerButtons(alert: AlertView): Html {
  const buttons = answersTo(alert).map((answer) => {
    const isGiven = hasAnswer(alert.myResponse, answer);
    return html`<button
      id="${answer}"
      aria-pressed="${String(isGiven)}"
      formaction="?${isGiven ? "retract" : "give"}=${answer}"
    >
      ${answerLabel(answer, alert)}
    </button>`;
  });
  const hasAnswered = answersTo(alert).some((answer) => hasAnswer(alert.myResponse, answer));
  return html`<form method="post" class="pairs" aria-label="${t("Your answer")}">${buttons}</form>
    ${hasAnswered && html`<p class="done" role="status">${t("Your answer has been sent. Tap it again to take it back.")}</p>`}`;
}

function replyLine({ authorName, text }: AlertReply): Html {
  return html`<p><small>${authorName}</small>${text}</p>`;
}

/** An alert as a neighbour sees it in the app, in a few kilobytes. It works without its script. */
export function alertPage(alert: AlertView, replies: AlertReply[], now: Date): Html {
  const state = displayStateOf(alert);
  const needsAnswer = state === "emergency" || state === "drill";
  const { lead, more } = neighbourAdvice(alert);
  // What the sender last said, such as "do not come in", must be read before answering.
  const latest = replies.find(({ authorId }) => authorId === alert.senderId);
  return lightPage({
    title: headlineOf(alert),
    subtitle: t("Raised {timeAgo}", { timeAgo: ageWords(alert.raisedAt, now) }),
    tone: state === "emergency" ? "emergency" : state === "clear" ? "good" : "plain",
    script: SCRIPT,
    body: html` ${(state === "unconfirmed" || state === "closed") && html`<p><b>${t("This is not an all-clear. If you are worried about them, call 112.")}</b></p>`}
      ${alert.closures.map(({ byName, reason }) => fact({ topic: "note", label: t("{name} writes", { name: byName }), words: reason }))}
      ${alertFacts(alert, now).map(fact)}
      ${latest && fact({ topic: "note", label: t("{name} writes", { name: latest.authorName }), words: latest.text, strong: true })}
      ${needsAnswer && html`<p class="advice">${lead}</p>`}
      ${!alert.drill && state !== "clear" && callButton()}
      ${
        needsAnswer &&
        html`${answerButtons(alert)}
          <p>${more}</p>`
      }
      ${alert.helpers.length > 0 && html`<h2>${t("Who has answered")}</h2>`}
      ${alert.helpers.map((helper) => html`<p><small>${helper.displayName}</small>${responseWords(helper, alert.drill)}</p>`)}
      ${replies.length > 0 && html`<h2>${t("Replies")}</h2>`} ${replies.toReversed().map(replyLine)}
      ${openInApp(screenPath("Alert", { alertId: alert.id }))}
      <p>
        <small
          >${t("This app does not contact the emergency services.")}
          ${t("This link is yours: do not pass it on.")}</small
        >
      </p>
      <template id="unsent"
        ><p class="warning" role="alert">
          ${t("No connection. Your answer has not been sent yet. This page keeps trying.")}
        </p></template
      >
      <template id="stale"
        ><p class="warning" role="alert">${t("No connection. This page may be out of date.")}</p></template
      >`,
  });
}

/** The same for a wrong key, an old one and a lost right, so that it tells nothing about the alert. */
export function endedLinkPage(): Html {
  return lightPage({
    title: t("This link no longer works"),
    body: html`<p>${t("If someone may be in danger, call 112.")}</p>
      ${callButton()}${openInApp(screenPath("Home"))}`,
  });
}

export function unavailablePage(): Html {
  return lightPage({
    title: t("The alert could not be shown"),
    body: html`<p>${t("A neighbour may need help. If someone may be in danger, call 112.")}</p>
      ${callButton()}<a class="button" href="">${t("Try again")}</a>`,
  });
}
