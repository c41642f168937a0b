import iconv from "iconv-lite";
import type { Row } from "./sheet";

type Property = { name: string; parameters: string; value: string };

export function isVCard(text: string): boolean {
  return /^\s*BEGIN:VCARD/i.test(text);
}

/** A row for each contact in a vCard 2.1, 3.0 or 4.0 file, under a header that counts as row 0. */
export function readVCards(text: string): Row[] {
  const cards = text.split(/^BEGIN:VCARD[ \t]*$/im).slice(1);
  return [["Name", "E-mail", "Address"], ...cards.map(cellsOf)].map((cells, number) => ({ number, cells }));
}

function cellsOf(card: string): string[] {
  const properties = propertiesOf(card);
  const all = (wanted: string): Property[] => properties.filter(({ name }) => name === wanted);
  const text = (name: string): string => partsOf(all(name)[0]).join(" ").trim();
  const [last, first, middle] = partsOf(all("N")[0]);
  const places = all("ADR").filter(({ parameters }) => !/work/i.test(parameters) || /home/i.test(parameters));
  const [, flat, street] = partsOf(places.find(({ parameters }) => /home/i.test(parameters)) ?? places[0]);
  return [
    text("FN") || [first, middle, last].join(" ").trim() || text("ORG"),
    all("EMAIL")
      .map((email) => partsOf(email).join(";"))
      .join("; "),
    [street, flat].join(" "),
  ];
}

function propertiesOf(card: string): Property[] {
  const lines: string[] = [];
  let isSoftBreak = false;
  let isEncoded = false;
  for (const line of card.split("\n")) {
    // A long value goes on after a leading space or, in quoted-printable, after a trailing "=".
    if (isSoftBreak) lines.push(`${lines.pop()?.slice(0, -1)}${line}`);
    else if (/^[ \t]/.test(line)) lines.push(`${lines.pop() ?? ""}${line.slice(1)}`);
    else {
      lines.push(line);
      isEncoded = /^[^:]*quoted-printable/i.test(line);
    }
    isSoftBreak = isEncoded && line.endsWith("=");
  }
  return lines.flatMap((line) => {
    const [, name, parameters = "", value = ""] =
      /^(?:[\w-]+\.)?([\w-]+)(;(?:"[^"]*"|[^:"])*)?:(.*)$/.exec(line) ?? [];
    return name ? [{ name: name.toUpperCase(), parameters, value }] : [];
  });
}

/** The parts between a value's semicolons, without their escapes. */
function partsOf(property: Property | undefined): string[] {
  if (!property) return [];
  const { parameters, value } = property;
  const charset = /charset=([\w-]+)/i.exec(parameters)?.[1] ?? "";
  const decode = (escapes: string): string =>
    iconv.decode(
      Buffer.from(escapes.replaceAll("=", ""), "hex"),
      iconv.encodingExists(charset) ? charset : "utf-8",
    );
  return value.split(/(?<!\\);/).map((part) => {
    const text = part.replaceAll(/\\(.)/g, (_, letter: string) => (/n/i.test(letter) ? " " : letter));
    return /quoted-printable/i.test(parameters) ? text.replaceAll(/(=[\da-f]{2})+/gi, decode) : text;
  });
}
