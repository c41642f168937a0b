/**
 * What a failed mail was about. `unclear` may be the recipient or the server, and counts as the server
 * once it has hit two recipients in a row.
 */
export type Refusal = "noSuchRecipient" | "recipient" | "unclear" | "server";

const noSuchRecipient =
  /^55\d[ -]5\.(1\.(1|2|3|6|10)|2\.1)\b|user unknown|unknown (user|recipient)|no such (user|recipient|mailbox)/i;
const aboutRecipient =
  /gr[ae]ylist|^\d+[ -][45]\.(2\.2|1\.2)\b|mailbox (is )?(full|busy)|recipient address rejected: (access|domain)/i;
const aboutServer =
  /^(421|53\d)|^\d+[ -][45]\.[37]\.|relay|quota|\blimit|\brate\b|too (many|much|fast)|sender|authent|spam|block/i;

/** Mail servers also answer 5xx for a missing login, a refusal to relay and a spent allowance. None of those is final. */
export function classifyRefusal(error: unknown): Refusal {
  const { response, command } = error as { response?: string; command?: string };
  // Nodemailer's own refusal of an address that it cannot write.
  if (command === "API") return "noSuchRecipient";
  if (!response || (command !== "RCPT TO" && command !== "DATA")) return "server";
  // An address such as sender@example.org must not be read as words.
  const words = response.replace(/\S+@\S+/g, "");
  const isForRecipient = command === "RCPT TO" && !/sender/i.test(words);
  if (isForRecipient && words.startsWith("5") && noSuchRecipient.test(words)) return "noSuchRecipient";
  if (isForRecipient && aboutRecipient.test(words)) return "recipient";
  if (aboutServer.test(words)) return "server";
  // A bare 550 means "mailbox unavailable".
  return isForRecipient && /^550[ -](?!\d\.\d)/.test(words) ? "noSuchRecipient" : "unclear";
}
