import type { ColumnRole } from "@watch/shared/contracts/resident-lists";
import { searchKey } from "@watch/shared/rules/search";
import type { Layout } from "./layout";
import { columnValues, filled, holdsEmail, type Row, share } from "./sheet";
import { anyOf, plainWords, words } from "./words";

const TOTAL = words("totals? subtotal totalt summa summe gesamt yhteensa totaal totale razem");

const DATED = words(String.raw`
  updated revised printed exported as.(of|at) uppdaterad utskriven oppdatert opdateret paivitetty aktualisiert bijgewerkt
  mise?.a.jour actualizado aggiornato`);

const ABOUT_THE_LIST = words(String.raw`
  residents owners tenants members households flats list register confidential continued association committee
  boende medlemmar styrelsen? \S*lista \S*forening\S* brf beboere \S*liste asukkaat \S*luettelo bewohner eigentumer mieter
  bewoners leden \S*lijst`);

const PART = anyOf(String.raw`
  block building house stair\S* entrance floor level wing section phase page
  hus uppgang trapp\S* port plan vaning sida oppgang opgang blokk? etage etasje side rappu porras talo kerros sivu
  haus aufgang eingang treppe\S* stiege stock seite gebouw portiek verdieping pagina
  batiment escalier bloque portal escalera planta scala piano klatka`);
const WHICH = anyOf(String.raw`
  \d+\S{0,3} [a-z]\d* [ivx]+ north south east west ground first second third fourth fifth top norra sodra ostra vastra`);
/** "Block A", "2nd floor" or "Trappa 3 (12 flats)", but not "Anna Block". */
const NAMES_A_PART = new RegExp(
  String.raw`^\W*(${PART}\W+${WHICH}(\W*$|\s*[-–:(,/]| \w{2,3} \d+$)|${WHICH}\W+${PART}\W*$)`,
);

const DATE =
  /\b\d{1,4}[./-]\d{1,2}[./-]\d{2,4}\b|(^|[^\d(])(\d{1,2}\S* \p{L}+\.?|\p{L}+\.? \d{1,2}\S*) (19|20)\d\d\b/u;
const STREET =
  /^\S+(gatan|vagen|veien|gade|katu|strasse|straat|laan)( \d.*)?$|(lane|road|street|close|avenue|way|weg) \d|^\d+\S* .*(lane|road|street|close|avenue|way)$/;

/** Moves rows that are not people out of the body: totals, dates, and titles such as "Block A". */
export function setAsideHeadings({ header, headings, body }: Layout, roles: ColumnRole[]): Layout {
  const placeColumns = roles.flatMap((role, column) => (role === "address" ? [column] : []));
  const full = body.filter(({ cells }) => filled(cells).length > 1);
  const places = placeColumns.flatMap((column) => columnValues(full, column));
  const placeTexts = new Set(places);
  const placeStarts = new Set(places.map(firstWord));
  const placesHaveDigits = share(places, (place) => /\d/.test(place)) > 0.9;
  const lone = body.flatMap(({ cells }) => (filled(cells).length === 1 ? filled(cells) : []));
  // "Σκάλα Α" and "Σκάλα Β" are headings in any language.
  const series = Map.groupBy(lone, seriesOf);
  const isInSeries = (text: string): boolean =>
    seriesOf(text) !== "" && (series.get(seriesOf(text))?.length ?? 0) > 1;

  function isHeading({ cells }: Row): boolean {
    if (holdsEmail(cells)) return false;
    const [text = "", ...rest] = filled(cells);
    const plain = plainWords(text);
    if (TOTAL.exec(plain)?.index === 0 || text.startsWith("# ")) return true;
    if (rest.length > 1) return false;
    const role = roles[cells.indexOf(text)];
    const namesPart = NAMES_A_PART.test(searchKey(text));
    if (DATED.test(plain)) return true;
    if (rest.length === 1) return namesPart && role !== "address" && role !== "ignore";
    if (role === "ignore" && full.length > 0) return true;
    // A home with nobody named still gets its paper: "House 7" among "House 5" and "House 6".
    if (
      role === "address" &&
      placeColumns.length === 1 &&
      placeStarts.has(firstWord(text)) &&
      /\d/.test(text)
    )
      return false;
    if (namesPart || text.endsWith(":") || ABOUT_THE_LIST.test(plain)) return true;
    if (role === "address")
      return (
        /\p{L}/u.test(text) && (/\d/.test(text) ? DATE.test(text) : placesHaveDigits || placeTexts.has(text))
      );
    return DATE.test(text) || STREET.test(searchKey(text)) || placeTexts.has(text) || isInSeries(text);
  }

  const found = new Set(body.filter(isHeading));
  return {
    header,
    headings: [...headings, ...found].toSorted((a, b) => a.number - b.number),
    body: body.filter((row) => !found.has(row)),
  };
}

function firstWord(text: string): string {
  return text.split(" ", 1)[0] ?? "";
}

function seriesOf(text: string): string {
  return /^(\p{L}+) (\p{Lu}|\d+)$/u.exec(text)?.[1] ?? "";
}
