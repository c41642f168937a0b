import { emailAddress } from "@watch/shared/contracts/fields";
import { sizes } from "@watch/shared/limits";
import { namesSomeoneElse, roleOfHeader } from "./header-words";
import { onlyWords, plainWords } from "./words";

/** `email` is null when `written` is not certainly one address that mail can be sent to. */
export type Mailbox = { email: string | null; written: string; name: string };

const ATTEMPTED_ADDRESS = /[@＠]|[([]at[)\]]|\p{L}\.\p{L}{2,}$/iu;
const isConnector = onlyWords("and or och eller og ja tai und oder en of et ou y o");

export function isAttemptedAddress(cell: string): boolean {
  return ATTEMPTED_ADDRESS.test(cell);
}

export function doubtful(written: string): Mailbox {
  return { email: null, written, name: "" };
}

/**
 * The addresses in one cell: none for "-" or "unknown", several for a couple who share the row.
 * `isNamed` says that the row has a name elsewhere, so loose words here are more likely a slip.
 */
export function readMailboxes(cell: string, isNamed: boolean): Mailbox[] {
  if (cell.length > sizes.residentListCell) return [doubtful(cell)];
  if (!isAttemptedAddress(cell)) return [];
  const text = cell.replaceAll(/mailto:/gi, "").replaceAll("＠", "@");
  const found: Mailbox[] = [];
  let end = 0;
  for (const { 0: whole, 1: before = "", 2: address = "", index } of text.matchAll(/([^<>]*)<([^<>]*)>/g)) {
    // Bare addresses may come before the name: `a@example.org; Bo Ek <bo@example.org>`.
    const [, bare = "", name = ""] = /^([^"]*@[^;,"]*[;,])?[\s;,]*(.*)$/.exec(before) ?? [];
    found.push(
      ...readBare(bare, isNamed),
      mailbox(address.trim(), name.trim().replace(/^["'](.*)["']$/, "$1")),
    );
    end = index + whole.length;
  }
  found.push(...readBare(text.slice(end), isNamed));
  return found.length > 0 ? found : [doubtful(cell)];
}

/** Every word around the addresses must have an innocent reading. Otherwise it may be a part of one. */
function readBare(text: string, isNamed: boolean): Mailbox[] {
  if (!text.includes("@")) return [];
  // Even pieces are the text between the addresses, and odd ones the addresses.
  const pieces = text.split(/((?<![^\s;,/|:(])[^\s;,/|:(]*@[^\s;,/|]*)/);
  const found: Mailbox[] = [];
  for (let index = 1; index < pieces.length; index += 2) {
    const [before = "", address = "", after = ""] = pieces.slice(index - 1, index + 2);
    const isLast = index + 2 === pieces.length;
    const lead = index === 1 ? before : before.replace(/^\s*\([^()]*\)/, "");
    const note = /^\s*\(([^()]*)\)/.exec(after)?.[1] ?? "";
    const trail = isLast ? after.replace(/^\s*\([^()]*\)/, "") : "";
    const isClear =
      isInnocentBefore(lead, address, isNamed) &&
      !/^\P{L}*(\p{Ll}|\p{L}{2,3}$|\p{L}+\.\p{L})/u.test(trail) &&
      !namesSomeoneElse(isNamed ? `${lead} ${note} ${trail}` : note);
    const name = [lead, note, trail].map(trimPunctuation).find((part) => !isConnector(part)) ?? "";
    found.push(
      isClear ? mailbox(address, name) : doubtful(trimPunctuation(lead + address + (isLast ? after : ""))),
    );
  }
  return found;
}

/** In "anna,berg@example.org" and "Per Lind@example.org", the rest of the address may be a stranger's. */
function isInnocentBefore(lead: string, address: string, isNamed: boolean): boolean {
  if (!/[\p{L}\p{N}]/u.test(lead) || /:\s+$|\s\($/.test(lead)) return true;
  if (lead.endsWith(":")) return roleOfHeader(lead) === "email";
  if (/^[\s,;]+\p{L}+\s+$/u.test(lead) && isConnector(lead)) return true;
  const name = trimPunctuation(lead);
  if (!/\s$/.test(lead) || /\p{Ll}[._]\p{L}|[._-]$|\d/u.test(name)) return false;
  if (isNamed && !/^\p{Lu}/u.test(name)) return false;
  const nameWords = plainWords(name).split(" ");
  const local = address.slice(0, address.indexOf("@"));
  if (
    plainWords(local)
      .split(" ")
      .some((part) => nameWords.includes(part))
  )
    return true;
  const isFullName = /^\p{Lu}.* \p{Lu}\S*$/u.test(name);
  const echoesName = nameWords.some((word) => word.length > 2 && local.toLowerCase().includes(word));
  return isFullName && (echoesName || (!isNamed && !/^\p{Lu}/u.test(local)));
}

function trimPunctuation(text: string): string {
  return text.replaceAll(/^[\s;,/|:&"]+|[\s;,/|:&("]+$/g, "");
}

function mailbox(written: string, name: string): Mailbox {
  const bare = written.replace(/^["'‘“([]+/, "").replace(/["'’”)\].]+$/, "");
  return { email: emailAddress.safeParse(bare).data ?? null, written, name };
}
