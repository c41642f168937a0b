import { lookup, Resolver } from "node:dns/promises";
import type { Settings } from "#platform/settings";
import { fault, type Finding, note, RUN_SETUP, WAIT_MS } from "./finding";
import { checkBackup, checkDisk, checkMap, checkServer } from "./machine";
import { checkDkim, checkMail, checkSpf } from "./mail";
import { checkCertificate, checkName, checkProxy, checkWebSockets } from "./public-address";
import { checkTexts } from "./texts";

export interface DoctorOptions {
  dns?: string;
  dkimSelector?: string;
}

function settled(check: Promise<Finding>): Promise<Finding> {
  return check.catch((error: Error) =>
    fault(
      `It could not be checked: ${error.message}`,
      "Try again in a minute. If it stays, check the server's network and who owns its files.",
    ),
  );
}

/** One cause gives one fault: a check that builds on a failed one is left out. */
async function after(earlier: Promise<Finding>, check: () => Promise<Finding>): Promise<Finding> {
  return (await earlier).level === "ok" ? settled(check()) : note("Not checked, because of the fault above.");
}

/** Starts every check at once. They are in the order to show them in, and none of them rejects. */
export function startChecks(
  settings: Settings,
  { dns, dkimSelector }: DoctorOptions,
): Record<string, Promise<Finding>> {
  const resolver = new Resolver({ timeout: WAIT_MS / 4, tries: 2 });
  if (dns) resolver.setServers([dns]);
  const addressesOf = async (host: string): Promise<string[]> =>
    dns ? resolver.resolve4(host) : (await lookup(host, { all: true })).map(({ address }) => address);

  const url = (): URL => new URL(settings.publicUrl ?? "");
  const name = settings.publicUrl
    ? checkName(url(), addressesOf)
    : Promise.resolve(fault("PUBLIC_URL is not set, so links work only on this machine.", RUN_SETUP));
  const certificate = after(name, () => checkCertificate(url()));
  const proxy = after(certificate, () => checkProxy(url(), settings.trustProxy));
  const mailDomain = settings.smtp?.from.replace(/.*@([^\s>]+).*/, "$1");
  return {
    Server: settled(checkServer(settings)),
    Name: name,
    Certificate: certificate,
    Proxy: proxy,
    WebSockets: after(proxy, () => checkWebSockets(url())),
    Mail: settled(checkMail(settings)),
    ...(mailDomain && {
      SPF: settled(checkSpf(resolver, mailDomain)),
      DKIM: settled(checkDkim(resolver, mailDomain, dkimSelector)),
    }),
    Texts: settled(checkTexts(settings)),
    Map: settled(checkMap(settings)),
    Disk: settled(checkDisk(settings)),
    Backup: settled(checkBackup(settings)),
  };
}
