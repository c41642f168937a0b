import type { Invitation } from "@watch/shared/contracts/invitations";
import { PAPER_CODE_LENGTH, spacedJoinCode } from "@watch/shared/contracts/join-code";
import { joinLink } from "@watch/shared/contracts/screens";
import { formatDate } from "@watch/shared/i18n/formats";
import { currentLocale, t } from "@watch/shared/i18n/translate";
import escapeHtml from "escape-html";
import { qrCodeSvg } from "./qr-code";

type Letterhead = { groupName: string; inviter: string; publicUrl: string; approvalRequired: boolean };

/** A personal invitation has an expiry date. The group's own, for a noticeboard, has only its code. */
export type PrintedCode = { code: string } & Partial<
  Pick<Invitation, "name" | "address" | "expiresAt" | "note">
>;

// Nothing is under 15 points, and nothing depends on colour or on backgrounds being printed. CSS is not translated.
const style = `
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; margin: 0 }
  body { font: 18pt/1.3 system-ui, Helvetica, Arial, sans-serif; color: #000; overflow-wrap: anywhere }
  section { padding: 14mm 18mm 0 }
  section + section { break-before: page; page-break-before: always }
  .to { padding-bottom: 3mm; margin-bottom: 5mm; border-bottom: 1pt solid; font-weight: 700 }
  h1 { margin-bottom: 3mm; font-size: 32pt; line-height: 1.1 }
  .long { font-size: 16pt }
  .long h1 { font-size: 22pt }
  .long .to { font-size: 15pt }
  ol { margin-top: 6mm; padding: 0; list-style: none }
  li { display: flex; gap: 5mm; margin-bottom: 5mm }
  .number { flex: none; width: 13mm; height: 13mm; border: 2pt solid; border-radius: 50%; font-size: 22pt; font-weight: 700; line-height: 11.5mm; text-align: center }
  h2 { margin-top: 1.5mm; font-size: 22pt }
  .ways { display: flex; align-items: center; gap: 4mm; margin: 1mm 0 0 -3mm }
  svg { flex: none; width: 56mm; height: 56mm }
  .typed { font-weight: 700 }
  .code { font: 700 22pt/1.2 Menlo, Consolas, "DejaVu Sans Mono", monospace; white-space: nowrap }
  footer { padding-top: 3mm; border-top: 1pt solid; font-size: 15pt }
`;

function step(number: number, title: string, body: string): string {
  return `<li><div class="number">${number}</div><div><h2>${title}</h2>${body}</div></li>`;
}

function bold(words: string): string {
  return `<b>${words}</b>`;
}

function page(
  { groupName, inviter, publicUrl, approvalRequired }: Letterhead,
  { code, name, address, expiresAt, note }: PrintedCode,
): string {
  const to = [name, address].filter(Boolean).join(" · ");
  const link = joinLink(publicUrl, code);
  const signsIn = code.length === PAPER_CODE_LENGTH;
  const linkToType = signsIn ? joinLink(publicUrl, spacedJoinCode(code).replaceAll(" ", "-")) : link;
  const typed = escapeHtml(linkToType.replace(/^https?:\/\//, "")).replace("/join/", "<wbr>/join/<wbr>");
  const validity = expiresAt
    ? `${t("This invitation is for one person. Use it before {date}.", { date: formatDate(expiresAt, "6 January 2027") })}<br>`
    : "";
  const button = bold(t("Join this group"));
  // A personal invitation needs no approval.
  const lastTap =
    approvalRequired && !expiresAt
      ? t("Follow the screens, and tap {button}. A coordinator then lets you in.", {
          button: bold(t("Ask to join")),
        })
      : t("Follow the screens, and tap {button}.", { button });
  const laterSteps: [string, string][] = signsIn
    ? [
        [t("Check your name"), t("Then tap {button}. You need no e-mail address.", { button })],
        [t("Keep using that phone"), t("This sheet works once, on one phone. Show it to nobody else.")],
      ]
    : [
        [
          t("Type your e-mail address"),
          t("Tap {button}. You get an e-mail with six digits. Go back to the page and type them in.", {
            button: bold(t("Send me a code")),
          }),
        ],
        [t("Type your name"), lastTap],
      ];
  const help = signsIn
    ? t("Stuck, or lost your phone? Ask {name}.", { name: inviter })
    : t("No e-mail address, or stuck? Ask {name}.", { name: inviter });
  const shownCode = `<span class="code">${escapeHtml(spacedJoinCode(code))}</span>`;
  return `<section class="${note || groupName.length > 30 || to.length > 38 ? "long" : ""}">
    ${to && `<p class="to">${escapeHtml(t("For {nameAndAddress}", { nameAndAddress: to }))}</p>`}
    <h1>${escapeHtml(t("Join {groupName}", { groupName }))}</h1>
    <p>${t("Hear from your neighbours, and alert them if you need help.")}${signsIn ? "" : ` ${t("Other members never see your e-mail address.")}`}</p>
    ${note ? `<p><i>“${escapeHtml(note)}”</i></p>` : ""}
    <ol>
      ${step(
        1,
        t("Open the invitation"),
        `<p>${t("Point your phone’s camera at this square, and tap the link that appears.")}</p>
        <div class="ways">${qrCodeSvg(link)}<div>
          <p>${t("Or type this into the address bar of a web browser:")}</p><p class="typed">${typed}</p>
        </div></div>`,
      )}
      ${laterSteps.map(([title, words], index) => step(index + 2, title, `<p>${words}</p>`)).join("")}
    </ol>
    <footer><p>${t("Already use the app? Join with the code {code}", { code: shownCode })}</p>${validity}${escapeHtml(help)}<br><b>${t("In an emergency, always call 112 first.")}</b></footer>
  </section>`;
}

/** One A4 page for each code, in large type. */
export function printedInvitations(letterhead: Letterhead, codes: PrintedCode[]): string {
  return `<!doctype html><html lang="${currentLocale()}"><meta charset="utf-8">
    <title>${escapeHtml(t("Invitation to {groupName}", { groupName: letterhead.groupName }))}</title><style>${style}</style>
    <body>${codes.map((code) => page(letterhead, code)).join("")}</body></html>`;
}
