import { randomUUID } from "node:crypto";
import type { UserId } from "@watch/shared/contracts/ids";
import { addSeconds } from "date-fns";
import { millisecondsInHour } from "date-fns/constants";
import { eq } from "drizzle-orm";
import { enqueue, type Job } from "#platform/outbox/jobs";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction } from "#platform/transaction";
import { deliverPersonalNotice } from "./notify";
import type { PushPayload } from "./push-gateway";

const title = "Test alert, not a real emergency";
const body = "You asked for this test, and nobody else got it. A real alert can reach you the same way.";

export const mailTestAlert: Job<{ userId: UserId }> = {
  name: "test alert mail",
  lane: "mail",
  priority: "ordinary",
  giveUpAfterMs: millisecondsInHour,
  async run({ db, mailer }, { userId }) {
    const [user] = await db.select({ email: users.email }).from(users).where(eq(users.id, userId));
    if (user) await mailer.send({ to: user.email, subject: title, text: body });
  },
};

export function sendTestAlert(
  runtime: Runtime,
  userId: UserId,
  inSeconds: number,
): Promise<{ mail: "queued" | "no_mail_server" }> {
  return inTransaction(runtime, async (tx) => {
    await consumeRateLimit(tx, "testAlertsPerPerson", userId);
    const payload: PushPayload = {
      id: randomUUID(),
      topic: "alert",
      title,
      body,
      path: "/settings/alert-reach",
      subjectId: userId,
      authorId: userId,
      groupIds: [],
      rings: true,
    };
    const when = { dueAt: addSeconds(tx.now, inSeconds) };
    await enqueue(tx, deliverPersonalNotice, [{ payload, userIds: [userId] }], when);
    await enqueue(tx, mailTestAlert, [{ userId }], when);
    return { mail: runtime.settings.smtp ? "queued" : "no_mail_server" };
  });
}
