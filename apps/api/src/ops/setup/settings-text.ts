import { parseEnv } from "node:util";
import type { Answers } from "./questions";

const TLS_PORT = "465";

function mailboxIn(smtpUrl: string = ""): Partial<Answers> {
  if (!URL.canParse(smtpUrl)) return {};
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  return {
    mailServer: hostname,
    mailPort: port || (protocol === "smtps:" ? TLS_PORT : "587"),
    mailUser: decodeURIComponent(username),
    mailPassword: decodeURIComponent(password),
  };
}

/** The answers that would give this `.env`. */
export function answersIn(settingsText: string): Partial<Answers> {
  const present = parseEnv(settingsText);
  return {
    hostName: present.PUBLIC_URL?.replace(/^https?:\/\//, ""),
    operatorEmail: present.OPERATOR_EMAIL,
    mailAddress: present.MAIL_FROM?.replace(/.*<(.*)>.*/, "$1"),
    mailPerHour: present.MAIL_PER_HOUR,
    ...mailboxIn(present.SMTP_URL),
  };
}

/** For the same mail server, options that were added by hand stay. */
function smtpUrlFor({ mailServer, mailPort, mailUser, mailPassword }: Answers, present: string = ""): string {
  const before = mailboxIn(present);
  const isSame = before.mailServer === mailServer && before.mailPort === mailPort;
  const url = new URL(
    isSame ? present : `${mailPort === TLS_PORT ? "smtps" : "smtp"}://${mailServer}:${mailPort}`,
  );
  url.username = encodeURIComponent(mailUser);
  url.password = encodeURIComponent(mailPassword);
  return url.href;
}

/** Changes only the lines whose values differ, so other settings and comments stay. */
export function withAnswers(settingsText: string, answers: Answers, port: string | undefined): string {
  const present = parseEnv(settingsText);
  const isSameSender = answersIn(settingsText).mailAddress === answers.mailAddress;
  const wanted = {
    PUBLIC_URL: `https://${answers.hostName}`,
    PORT: port ?? present.PORT,
    TRUST_PROXY: "on",
    OPERATOR_EMAIL: answers.operatorEmail,
    SMTP_URL: smtpUrlFor(answers, present.SMTP_URL),
    MAIL_FROM: isSameSender ? present.MAIL_FROM : `Neighbourhood Watch <${answers.mailAddress}>`,
    MAIL_PER_HOUR: answers.mailPerHour,
  };
  let text = settingsText;
  for (const [name, value = ""] of Object.entries(wanted)) {
    if (value === (present[name] ?? "")) continue;
    const line = `${name}="${value}"`;
    const oldLine = new RegExp(String.raw`^[ \t]*(export )?${name}[ \t]*=.*`, "gm");
    text = oldLine.test(text)
      ? text.replace(oldLine, () => line)
      : `${text.trimEnd()}\n${line}\n`.trimStart();
  }
  return text;
}
