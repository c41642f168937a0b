import type { Resolver } from "node:dns/promises";
import { logInToMailServer } from "#platform/mail/mailer";
import type { Settings } from "#platform/settings";
import { fault, type Finding, note, ok, RUN_SETUP } from "./finding";

/** DNS cannot list a domain's keys, so the names that providers commonly give them are tried. */
const USUAL_SELECTORS =
  "default mail dkim google selector1 selector2 s1 s2 k1 key1 fm1 protonmail zmail sig1".split(" ");

export async function checkMail({ smtp, operatorEmail }: Settings): Promise<Finding> {
  if (!smtp) return fault("No mailbox is set, so nobody gets a sign-in code.", RUN_SETUP);
  const { host } = new URL(smtp.url);
  try {
    await logInToMailServer(smtp.url);
  } catch (error) {
    return fault(
      `${host} did not let the server in: ${(error as Error).message}`,
      "Correct the mailbox's server, port or password: sudo neighbourhood-watch setup",
    );
  }
  if (!operatorEmail)
    return fault("OPERATOR_EMAIL is not set, so nobody is told when something fails.", RUN_SETUP);
  return ok(`${host} lets the server in.`);
}

/** Gives nothing if there is no such name, and none below it either. */
async function textRecords(resolver: Resolver, name: string): Promise<string[] | undefined> {
  try {
    return (await resolver.resolveTxt(name)).map((parts) => parts.join(""));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === "ENODATA") return [];
    if (code === "ENOTFOUND") return undefined;
    throw error;
  }
}

export async function checkSpf(resolver: Resolver, domain: string): Promise<Finding> {
  const [record, second] = ((await textRecords(resolver, domain)) ?? []).filter((text) =>
    /^v=spf1( |$)/i.test(text),
  );
  const remedy = `Where you manage ${domain}, give it the one SPF (TXT) record that your mail provider names.`;
  if (!record) return fault(`${domain} has no SPF record, so its mail may count as spam.`, remedy);
  if (second) return fault(`${domain} has several SPF records, which makes them all void.`, remedy);
  if (/^v=spf1 +[-~]all *$/i.test(record))
    return fault(`The SPF record of ${domain} lets nobody send.`, remedy);
  if (/ \+?all *$/i.test(record)) return fault(`The SPF record of ${domain} lets anyone send.`, remedy);
  return ok(`${domain} has the record "${record}".`);
}

export async function checkDkim(resolver: Resolver, domain: string, selector?: string): Promise<Finding> {
  const names = (selector ? [selector] : USUAL_SELECTORS).map((name) => `${name}._domainkey.${domain}`);
  const records = await Promise.all(names.map((name) => textRecords(resolver, name)));
  const found = names.find((_, at) => records[at]?.some((text) => /(^|;)\s*p\s*=\s*[\w+/]/.test(text)));
  if (found) return ok(`There is a key at ${found}.`);
  const otherName = "If it is on, find s=NAME in a test mail's DKIM-Signature, and add --dkim-selector NAME.";
  if (!selector && (await textRecords(resolver, `_domainkey.${domain}`))) {
    return note(
      `${domain} has no key under a usual name.`,
      `Ask your mail provider whether DKIM is on. ${otherName}`,
    );
  }
  return fault(
    `No key was found for ${domain}, so its mail may count as spam.`,
    `Turn on DKIM at your mail provider, and add the record that it gives you. ${otherName}`,
  );
}
