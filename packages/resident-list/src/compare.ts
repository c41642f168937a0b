import type { Resident } from "@watch/shared/contracts/resident-lists";
import { searchKey } from "@watch/shared/rules/search";

/** `row` is missing where namesakes leave it open which row is whose. */
export type Match<Row> = { row?: Row; moved: boolean; sameName: boolean };

type Keyed<Person> = { person: Person; name: string[]; nameKey: string; place: string[]; placeKey: string };

const PLACE_FILLER = /^(flat|apartment|apt|unit|house|no|nr|lgh|lagenhet|as|asunto|whg|wohnung|woning)$/;
/** Bounds the work for one person, however many rows share a word of their name or their place. */
const MOST_CANDIDATES = 50;

/** Finds each known person on a list, by name and place alone. Whoever is not on it is not in the result. */
export function findOnList<Known extends Resident, Row extends Resident>(
  known: Known[],
  list: Row[],
): Map<Known, Match<Row>> {
  const exact = new Map<string, Keyed<Row>>();
  for (const row of list.map(keyed)) if (!exact.has(wholeKey(row))) exact.set(wholeKey(row), row);
  const rows = [...exact.values()];
  const byPlace = Map.groupBy(rows, (row) => row.placeKey);
  const hasNames = rows.some((row) => row.nameKey);
  const matches = new Map<Known, Match<Row>>();
  const claims = new Map<Keyed<Row>, Keyed<Known>>();
  const match = (one: Keyed<Known>, row: Keyed<Row> | undefined, moved: boolean): void => {
    matches.set(one.person, { row: row?.person, moved, sameName: row?.nameKey === one.nameKey });
  };

  const elsewhere: Keyed<Known>[] = [];
  for (const one of known.map(keyed)) {
    const row =
      exact.get(wholeKey(one)) ??
      (one.placeKey ? byPlace.get(one.placeKey) : [])
        ?.slice(0, MOST_CANDIDATES)
        .find((other) => !hasNames || namesAgree(one, other));
    if (row) {
      match(one, row, false);
      claims.set(row, one);
    } else elsewhere.push(one);
  }

  const rowsNamedLike = nameIndex(rows);
  for (const namesakes of Map.groupBy(elsewhere, (one) => one.nameKey).values()) {
    for (const one of namesakes) {
      // A couple's row has room for both of them, but not for a namesake of either.
      const free = rowsNamedLike(one).filter((row) => !namesAgree(one, claims.get(row)));
      // "1101" may be short for "Birch Lane 4 1101", unless the list has it as a place of its own.
      const home = free.find((row) => !row.placeKey || (!byPlace.has(one.placeKey) && placesAgree(one, row)));
      // A first name alone is too little to follow someone to another flat.
      const likely = free.filter(
        (row) => row.nameKey === one.nameKey || (isFullName(one) && isFullName(row)),
      );
      if (home) match(one, home, false);
      else if (likely.length === 1 && namesakes.length === 1) match(one, likely[0], true);
      else if (likely.length >= namesakes.length) match(one, undefined, false);
    }
  }
  return matches;
}

function keyed<Person extends Resident>(person: Person): Keyed<Person> {
  const name =
    searchKey(person.name ?? "")
      .replaceAll(/['’]/g, "")
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const place = (searchKey(person.address ?? "").match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [])
    .filter((word) => !PLACE_FILLER.test(word))
    .map((word) => word.replace(/^0+(?=\d)/, ""));
  // Words may come in any order, but stair 1, flat 2 is not stair 2, flat 1.
  const { words = [], numbers = [] } = Object.groupBy(place, (word) =>
    /\d/.test(word) ? "numbers" : "words",
  );
  return {
    person,
    name,
    nameKey: name.toSorted().join(" "),
    place,
    placeKey: [...words.toSorted(), ...numbers].join(" "),
  };
}

function wholeKey({ nameKey, placeKey }: Keyed<Resident>): string {
  return `${nameKey}\n${placeKey}`;
}

/** Looks a name up by its rarest word. */
function nameIndex<Row extends Keyed<Resident>>(rows: Row[]): (one: Keyed<Resident>) => Row[] {
  const byWord = Map.groupBy(
    rows.flatMap((row) => [...new Set(row.name)].map((word) => ({ word, row }))),
    ({ word }) => word,
  );
  const byName = Map.groupBy(rows, (row) => row.nameKey);
  return (one) => {
    const [rarest = []] = one.name
      .map((word) => byWord.get(word))
      .filter((found) => found !== undefined)
      .toSorted((a, b) => a.length - b.length);
    const same = byName.get(one.nameKey)?.slice(0, MOST_CANDIDATES) ?? [];
    const similar = rarest.slice(0, MOST_CANDIDATES).map(({ row }) => row);
    return [...new Set([...same, ...similar])].filter((row) => namesAgree(one, row));
  };
}

function isFullName({ name }: Keyed<Resident>): boolean {
  return name.filter((word) => word.length > 1).length > 1;
}

/** "Åsa", "Åsa Ö." and "Åsa & Per Öberg" all agree with "Öberg, Åsa". */
function namesAgree(a: Keyed<Resident>, b: Keyed<Resident> | undefined): boolean {
  return b !== undefined && (isShortFor(a.name, b.name) || isShortFor(b.name, a.name));
}

function isShortFor(short: string[], long: string[]): boolean {
  const unmatched = short.filter((word) => !long.includes(word));
  const isInitial = (word: string): boolean =>
    /^\p{L}$/u.test(word) && long.some((other) => other.startsWith(word) && !short.includes(other));
  return unmatched.length < short.length && unmatched.every(isInitial);
}

function placesAgree(a: Keyed<Resident>, b: Keyed<Resident>): boolean {
  const [first, second] = [` ${a.place.join(" ")} `, ` ${b.place.join(" ")} `];
  return first.includes(second) || second.includes(first);
}
