import { type ReadList, readResidentList } from "../src/read-list";
import type { ListCorrections } from "@watch/shared/contracts/resident-lists";

type Input = string | Uint8Array;

/** Name, e-mail address and flat. */
export const THREE = [
  ["Åsa Öberg", "asa@example.org", "0101"],
  ["Lind, Per", "per.lind@example.org", "0102"],
  ["Zoë Maréchal", "zoe+home@example.org", "1702"],
];

export async function read(input: Input, corrections?: ListCorrections): Promise<ReadList> {
  return readResidentList(Buffer.from(input), corrections);
}

export function peopleOf(list: ReadList): (string | null)[][] {
  return list.people.map(({ name, email, address }) => [name, email, address]);
}

export function peopleIn(input: Input, corrections?: ListCorrections): Promise<(string | null)[][]> {
  return read(input, corrections).then(peopleOf);
}

export function errorOf(input: Input): Promise<unknown> {
  return read(input).catch((error: unknown) => error);
}
