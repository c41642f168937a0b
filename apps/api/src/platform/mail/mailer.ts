import { createTransport } from "nodemailer";
import { GiveUp, LaneDown } from "#platform/job-errors";
import { classifyRefusal } from "./refusals";

/** Plain text only, so that nothing a user wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** `sent` is 1 if a mail server took it, and 0 if it was only printed. Call this from a job in the `mail` lane. */
  send(mail: Mail): Promise<{ sent: number }>;
  close(): void;
}

export const MAIL_CONNECTIONS = 5;

/**
 * A mail server on this machine usually offers STARTTLS with a certificate of its own making, which nodemailer
 * would refuse. To one elsewhere that offers none, it would send the password in the clear.
 */
function encryptionFor({ hostname, username, searchParams }: URL): object {
  if (/^(localhost|127(\.\d+){3}|\[::1])$/i.test(hostname)) return { tls: { rejectUnauthorized: false } };
  return username && !searchParams.has("requireTLS") ? { requireTLS: true } : {};
}

/** Connects and logs in, but sends nothing. Throws the mail server's refusal. */
export async function logInToMailServer(url: string): Promise<void> {
  const timeouts = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 10_000 };
  await createTransport({ url, ...encryptionFor(new URL(url)), ...timeouts }).verify();
}

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    ...encryptionFor(new URL(url)),
    pool: true,
    maxConnections: MAIL_CONNECTIONS,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 30_000,
  });
  let lastRefused: string | undefined;
  return {
    send: async ({ to, subject, text, headers }) => {
      try {
        await transport.sendMail({
          from,
          to: { name: "", address: to },
          subject,
          text,
          headers: { "Auto-Submitted": "auto-generated", ...headers },
        });
        lastRefused = undefined;
        return { sent: 1 };
      } catch (cause) {
        const refusal = classifyRefusal(cause);
        if (refusal === "noSuchRecipient") throw new GiveUp("There is no such recipient.", { cause });
        if (refusal === "recipient") throw cause;
        const isServer = refusal === "server" || (lastRefused ?? to) !== to;
        lastRefused ??= to;
        throw isServer ? new LaneDown("The mail server is refusing.", { cause }) : cause;
      }
    },
    close: () => transport.close(),
  };
}

export function terminalMailer(): Mailer {
  return {
    send: ({ to, subject, text }) => {
      process.stdout.write(
        `\n--- Mail, not sent (no SMTP_URL) ---\nTo: ${to}\nSubject: ${subject}\n\n${text}\n---\n`,
      );
      return Promise.resolve({ sent: 0 });
    },
    close: () => {},
  };
}
