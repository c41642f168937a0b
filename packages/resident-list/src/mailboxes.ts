import { domainToASCII } from "node:url";
import { emailAddress } from "@watch/shared/contracts/fields";
import { sizes } from "@watch/shared/limits";
import { searchKey } from "@watch/shared/rules/search";
import addressparser from "nodemailer/lib/addressparser";

/** `email` is null when `written` is an attempt at an address that mail could not be sent to. */
export type Mailbox = { email: string | null; written: string; name: string };

const ATTEMPTED_ADDRESS = /@|[([]at[)\]]|\p{L}\.\p{L}{2,}$/iu;

/** The addresses in one cell: none for "-" or "unknown", several for a couple who share the row. */
export function readMailboxes(cell: string): Mailbox[] {
  if (cell.length > sizes.residentListCell) return [{ email: null, written: cell, name: "" }];
  if (!ATTEMPTED_ADDRESS.test(cell)) return [];
  const text = cell.replaceAll(/mailto:/gi, "");
  const found = text.includes("<") ? readBracketed(text) : readBare(text);
  return found.length > 0 ? found : [{ email: null, written: cell, name: "" }];
}

function readBracketed(text: string): Mailbox[] {
  const mailboxes: Mailbox[] = [];
  let surname: string[] = [];
  for (const { name, address } of addressparser(text, { flatten: true })) {
    if (!address && !name.includes("@")) {
      // Outlook leaves the comma of "Lind, Per" unquoted, which splits the name in two.
      surname.push(name);
      continue;
    }
    mailboxes.push(mailbox(address || name, [...surname, name].join(", ")));
    surname = [];
  }
  return mailboxes;
}

function readBare(text: string): Mailbox[] {
  const words = text.split(/[\s;,/|]+/);
  const addresses = words.filter((word) => word.includes("@"));
  if (addresses.length !== 1) return addresses.map((address) => mailbox(address, ""));
  const name = words.filter((word) => !word.includes("@") && /\p{L}/u.test(word)).join(" ");
  // In "Per Lind@example.org" the space is a slip, and "lind@example.org" may be a stranger.
  const [, loneWord, local = ""] = /^(\p{L}+)\.? ([^\s(]*)@/u.exec(searchKey(text)) ?? [];
  if (loneWord && !local.includes(loneWord)) return [{ email: null, written: text, name: "" }];
  return [mailbox(addresses[0] ?? "", name.replace(/^\((.*)\)$|:$/, "$1"))];
}

function mailbox(written: string, name: string): Mailbox {
  const bare = written.replace(/^["'([]+/, "").replace(/["')\].]+$/, "");
  const [, local, domain = ""] = /^([^@]+)@([\p{L}\d.-]+)$/u.exec(bare.toLowerCase()) ?? [];
  const email = emailAddress.safeParse(`${local ?? ""}@${domainToASCII(domain)}`).data ?? null;
  return { email, written, name };
}
