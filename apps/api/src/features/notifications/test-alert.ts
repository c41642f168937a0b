import type { UserId } from "@watch/shared/contracts/ids";
import { addSeconds } from "date-fns";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { queueNotification } from "./queue";

export function sendTestAlert(
  runtime: Runtime,
  userId: UserId,
  inSeconds: number,
): Promise<{ mail: "queued" | "no_mail_server" }> {
  return inTransaction(runtime, async (tx) => {
    await consumeRateLimit(tx, "testAlertsPerPerson", userId);
    await queueNotification(
      tx,
      { kind: "test_alert", params: { userId }, authorId: userId, audience: { userIds: [userId] } },
      { dueAt: addSeconds(tx.now, inSeconds) },
    );
    return { mail: runtime.settings.smtp ? "queued" : "no_mail_server" };
  });
}
