import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { eventually } from "./eventually";

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** Unfolded, by their names in lower case. */
  headers: Record<string, string>;
}

type Refusal = number | string | undefined;

/** A real SMTP server on loopback. */
export interface Mailbox {
  url: string;
  /** Everything that it has accepted, in order. */
  all: ReceivedMail[];
  /** The passwords that it was given, whether or not the connection was encrypted. */
  passwords: string[];
  to(address: string): ReceivedMail[];
  /** Waits for the first mail to this address that `next` has not returned before. */
  next(address: string): Promise<ReceivedMail>;
  /** Runs before each recipient is accepted. Return an SMTP code or a whole response to refuse, or take a while to be slow. */
  gate: (address: string) => Refusal | Promise<Refusal>;
  close(): Promise<void>;
}

export async function openMailbox(
  port: number = 0,
  { offersTls = false }: { offersTls?: boolean } = {},
): Promise<Mailbox> {
  const all: ReceivedMail[] = [];
  const taken = new Set<ReceivedMail>();
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) => {
      mailbox.passwords.push(password ?? "");
      done(null, { user: username });
    },
    // Its certificate is one that nobody trusts.
    disabledCommands: offersTls ? [] : ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo: ({ address }, _session, done) => {
      void Promise.resolve(mailbox.gate(address)).then((refusal) => {
        const words = String(refusal).slice(4) || `No mail for ${address}`;
        done(
          refusal ? Object.assign(new Error(words), { responseCode: parseInt(String(refusal)) }) : undefined,
        );
      });
    },
    onData: (stream, { envelope }, done) => {
      void simpleParser(stream, { skipTextToHtml: true }).then(({ subject = "", text = "", headerLines }) => {
        const headers = Object.fromEntries(
          headerLines.map(({ key, line }) => [
            key,
            line
              .slice(key.length + 1)
              .replace(/\s+/g, " ")
              .trim(),
          ]),
        );
        for (const { address } of envelope.rcptTo) all.push({ to: address, subject, text, headers });
        done();
      }, done);
    },
  });
  // A server that a test kills resets its connections.
  smtp.on("error", () => {});
  smtp.listen(port, "127.0.0.1");
  await once(smtp.server, "listening");

  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    all,
    passwords: [],
    gate: () => undefined,
    to: (address) => all.filter(({ to }) => to === address),
    next: (address) =>
      eventually(() => {
        const mail = mailbox.to(address).find((candidate) => !taken.has(candidate));
        if (mail) taken.add(mail);
        return mail;
      }),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
}

export function codeIn({ text }: ReceivedMail): string {
  const code = /\b\d{6}\b/.exec(text)?.[0];
  if (!code) throw new Error(`No sign-in code in: ${text}`);
  return code;
}
