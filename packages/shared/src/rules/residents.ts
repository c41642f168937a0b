import type { Resident } from "../contracts/resident-lists";
import { sizes } from "../limits";
import { cutTo } from "./characters";

/** Other coordinators see the name and the roster shows the address, so neither may hold an e-mail address. */
export function tidyResident({ name, address }: Partial<Resident>): Resident {
  return {
    name: tidy(name, sizes.inviteeName),
    address: tidy(address, sizes.addressLabel),
  };
}

/** The name that an invited person starts with. A list allows a longer one than a profile does. */
export function nameFromList(name: string | null): string {
  return tidy(name, sizes.displayName) ?? "";
}

function tidy(text: string | null | undefined, length: number): string | null {
  const words = (text ?? "").split(/[\s\p{Cc}]+/u).filter((word) => word !== "" && !word.includes("@"));
  return cutTo(words.join(" "), length).toWellFormed().trim() || null;
}

/** What makes two rows the same person: the e-mail address or, without one, the name and the address. */
export function residentKey({ email, name, address }: Resident & { email: string | null }): string {
  return email ?? `${name ?? ""}\n${address ?? ""}`.toLowerCase();
}
