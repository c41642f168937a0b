import { hoursToMilliseconds } from "date-fns";
import { enqueue, type Job, type JobOutcome } from "./outbox/jobs";
import type { Runtime } from "./runtime";
import type { Transaction } from "./transaction";

export interface OperatorMail {
  subject: string;
  text: string;
}

/** Sends at once, for when the database may be what has failed. Without OPERATOR_EMAIL it does nothing. */
export async function sendToOperator(runtime: Runtime, { subject, text }: OperatorMail): Promise<JobOutcome> {
  const to = runtime.settings.operatorEmail;
  if (!to) return {};
  return runtime.mailer.send({ to, subject: `${new URL(runtime.publicUrl).host}: ${subject}`, text });
}

export const operatorMail: Job<OperatorMail> = {
  name: "mail-operator",
  lane: "mail",
  priority: "ordinary",
  giveUpAfterMs: hoursToMilliseconds(72),
  run: sendToOperator,
};

/** Queues a mail to the operator, as part of the transaction. */
export async function mailOperator(tx: Transaction, mail: OperatorMail): Promise<void> {
  if (tx.runtime.settings.operatorEmail) await enqueue(tx, operatorMail, [mail]);
}
