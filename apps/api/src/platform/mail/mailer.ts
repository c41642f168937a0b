import { createTransport } from "nodemailer";
import { GiveUp } from "#platform/give-up";

/** Plain text only, so that nothing a user wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** `sent` means that the mail server took it. Call this from a job, which retries when it throws. */
  send(mail: Mail): Promise<"sent" | "printed">;
  /** Whether the last mail failed through the mail server's fault, and not its recipient's. */
  isFailing(): boolean;
  close(): void;
}

export const MAIL_CONNECTIONS = 5;

/** Mail servers also answer 5xx for a missing login, a refusal to relay and a sender's spent allowance. */
const temporaryErrors = /^530|relay|sending (limit|quota)|rate limit/i;

/** A 5xx about this recipient or message is final. One about our own set-up, such as a failed login, is not. */
function isFinal(error: unknown): boolean {
  if (!(error instanceof Error && "response" in error && "command" in error)) return false;
  const response = String(error.response);
  return (
    response.startsWith("5") &&
    !temporaryErrors.test(response) &&
    ["RCPT TO", "DATA"].includes(String(error.command))
  );
}

/**
 * A mail server on this machine usually offers STARTTLS with a certificate of its own making, which nodemailer
 * would refuse. To one elsewhere that offers none, it would send the password in the clear.
 */
function encryptionFor({ hostname, username, searchParams }: URL): object {
  if (/^(localhost|127(\.\d+){3}|\[::1])$/i.test(hostname)) return { tls: { rejectUnauthorized: false } };
  return username && !searchParams.has("requireTLS") ? { requireTLS: true } : {};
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
  let failing = false;
  return {
    send: async ({ to, subject, text }) => {
      try {
        const headers = { "Auto-Submitted": "auto-generated" };
        await transport.sendMail({ from, to: { name: "", address: to }, subject, text, headers });
        failing = false;
        return "sent";
      } catch (error) {
        failing = !isFinal(error);
        throw isFinal(error) ? new GiveUp("The mail server refused it for good.", { cause: error }) : error;
      }
    },
    isFailing: () => failing,
    close: () => transport.close(),
  };
}

export function terminalMailer(): Mailer {
  return {
    send: ({ to, subject, text }) => {
      process.stdout.write(
        `\n--- Mail, not sent (no SMTP_URL) ---\nTo: ${to}\nSubject: ${subject}\n\n${text}\n---\n`,
      );
      return Promise.resolve("printed");
    },
    isFailing: () => false,
    close: () => {},
  };
}
