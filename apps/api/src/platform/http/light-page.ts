import { type Colours, palettes } from "@watch/shared/design/colours";
import { currentLanguage } from "@watch/shared/i18n/translate";
import { html, raw } from "hono/html";

export type Html = ReturnType<typeof html>;

function colourVariables(colours: Colours): string {
  const { page, tile, textStrong, textMuted, fieldEdge, header, emergencyFill, greenFill, greenText } =
    colours;
  return `--page:${page};--tile:${tile};--text:${textStrong};--muted:${textMuted};--edge:${fieldEdge};
    --plain:${header};--emergency:${emergencyFill};--good:${greenFill};--done:${greenText};
    --advice:${colours.pinnedFill};--warning:${colours.warningFill}`;
}

// CSS, not translated.
const styles = `
  :root{${colourVariables(palettes.light)}}
  @media(prefers-color-scheme:dark){:root{${colourVariables(palettes.dark)}}}
  body{margin:0;background:var(--page);color:var(--text);font:1.0625rem/1.35 system-ui,sans-serif;overflow-wrap:anywhere}
  header,main{display:grid;gap:12px;padding:16px max(16px,50% - 304px)}
  header{gap:4px;color:#fff}
  h1,h2,p{margin:0}h1{font-size:1.5rem;line-height:1.2}h2{font-size:1.0625rem}
  small{display:block;font-size:.875rem;color:var(--muted)}b{font-size:1.25rem}
  .button,button{display:grid;place-items:center;box-sizing:border-box;min-height:64px;padding:8px;border:2px solid var(--edge);
    border-radius:10px;background:var(--tile);color:inherit;font:inherit;font-weight:700;text-align:center;text-decoration:none}
  .button:active,button:active{opacity:.7}
  .button.emergency{border:0;background:var(--emergency);color:#fff;font-size:1.25rem}
  .pairs{display:grid;gap:8px;grid-template-columns:repeat(auto-fit,minmax(max(8rem,40%),1fr))}
  [aria-pressed=true]{border-color:var(--good);background:var(--good);color:#fff}[aria-pressed=true]:before{content:"✓"}
  [aria-busy=true]{border-style:dashed}
  .advice,.warning{padding:12px;border-radius:8px;background:var(--advice);font-weight:700}
  .warning{position:sticky;bottom:8px;background:var(--warning);color:#000}.done{color:var(--done)}`;

export interface LightPage {
  title: string;
  subtitle?: string;
  tone?: "plain" | "emergency" | "good";
  body: Html;
  script?: string;
}

/** A page for a link in a mail or a text. It loads in one request, and needs neither the app nor a sign-in. */
export function lightPage({ title, subtitle, tone = "plain", body, script }: LightPage): Html {
  return html`<!doctype html>
    <html lang="${currentLanguage()}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${raw(`<style>${styles}</style>`)} ${script && html`<script async src="${script}"></script>`}
      </head>
      <body>
        <header style="background: var(--${tone})">
          <h1>${title}</h1>
          ${subtitle && html`<p>${subtitle}</p>`}
        </header>
        <main>${body}</main>
      </body>
    </html>`;
}
