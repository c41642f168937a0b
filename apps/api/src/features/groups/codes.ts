import type { UserId } from "@watch/shared/contracts/ids";
import { JOIN_CODE_LENGTH } from "@watch/shared/contracts/join-code";
import { eq } from "drizzle-orm";
import { randomCode } from "#platform/random-code";
import type { Transaction } from "#platform/transaction";
import type { Admission } from "./hooks";
import { groups } from "./tables";

export function randomJoinCode(): string {
  return randomCode(JOIN_CODE_LENGTH);
}

/** Looks a code up without using it. Throws for a personal invitation that has ended. */
export async function resolveJoinCode(
  tx: Transaction,
  code: string,
  userId: UserId,
): Promise<Admission | undefined> {
  const [admission] = await tx.db
    .select({ groupId: groups.id })
    .from(groups)
    .where(eq(groups.inviteCode, code));
  return admission ?? tx.runtime.hooks.groups.resolvePersonalCode(tx, code, userId);
}
