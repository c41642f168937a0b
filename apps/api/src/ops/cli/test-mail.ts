import { emailAddress } from "@watch/shared/contracts/fields";
import type { Settings } from "#platform/settings";
import { smtpMailer } from "#platform/mail/mailer";
import { OperatorError } from "#platform/operator-error";

export async function sendTestMail({ smtp }: Settings, address: string): Promise<void> {
  if (!smtp) throw new OperatorError("SMTP_URL is not set, so no mail can be sent.");
  const to = emailAddress.safeParse(address).data;
  if (!to) throw new OperatorError(`${address} is not an e-mail address.`);

  console.log(`Sending from ${smtp.from} through ${new URL(smtp.url).host}…`);
  const mailer = smtpMailer(smtp);
  try {
    const text =
      "Your Neighbourhood Watch server can send mail. Sign-in codes and alerts will come this way.";
    await mailer.send({ to, subject: "Test mail from Neighbourhood Watch", text });
  } catch (error) {
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new OperatorError(
      `The mail was not sent: ${message}\nCheck the mailbox's address, server, port, user name and password (MAIL_FROM and SMTP_URL).`,
    );
  } finally {
    mailer.close();
  }
  console.log(`The mail server took it. Check that it reaches ${to}, and not as spam.`);
}
