import type { Announcement } from "@watch/shared/contracts/announcements";
import { formatDate } from "@watch/shared/i18n/formats";
import { currentLocale, t } from "@watch/shared/i18n/translate";
import escapeHtml from "escape-html";
import { dotted } from "@/widgets/groups/words";

// CSS, not translated.
const style = `
  @page { size: A4; margin: 18mm }
  body { margin: 0; font: 18pt/1.35 system-ui, Helvetica, Arial, sans-serif; color: #000; overflow-wrap: anywhere }
  header { padding-bottom: 3mm; border-bottom: 1pt solid; font-weight: 700 }
  h1 { margin: 6mm 0; font-size: 32pt; line-height: 1.1 }
  p { white-space: pre-wrap }
  img { max-width: 100%; max-height: 100mm; margin: 0 4mm 4mm 0 }
  footer { padding-top: 3mm; border-top: 1pt solid; font-size: 15pt }
`;

export function byline({ authorName, createdAt, editedAt }: Announcement): string {
  return dotted(authorName, formatDate(editedAt ?? createdAt, "6 January 2027"));
}

/** A page for a letterbox or a stairwell. `photos` are `data:` addresses. */
export function printedAnnouncement(notice: Announcement, audience: string, photos: string[]): string {
  const title = escapeHtml(notice.title || t("Notice"));
  const pdfs = notice.files.filter(({ format }) => format === "pdf");
  return `<!doctype html><html lang="${currentLocale()}"><meta charset="utf-8"><title>${title}</title><style>${style}</style>
    <header>${escapeHtml(audience)}</header><h1>${title}</h1><p>${escapeHtml(notice.text)}</p>
    ${photos.map((uri) => `<img alt="" src="${escapeHtml(uri)}">`).join("")}
    ${pdfs.map(({ name }) => `<p>${escapeHtml(t("Attachment: {name}", { name }))}</p>`).join("")}
    <footer>${escapeHtml(byline(notice))}</footer></html>`;
}
