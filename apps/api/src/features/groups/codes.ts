import { randomInt } from "node:crypto";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { joinCodeAlphabet, JOIN_CODE_LENGTH } from "@watch/shared/contracts/join-code";
import { eq } from "drizzle-orm";
import { resolvePersonalCode } from "#features/invitations/accepting";
import type { Transaction } from "#platform/transaction";
import { groups } from "./tables";

export function randomJoinCode(): string {
  return Array.from(
    { length: JOIN_CODE_LENGTH },
    () => joinCodeAlphabet[randomInt(joinCodeAlphabet.length)],
  ).join("");
}

/** What a code lets its holder into. */
export interface Admission {
  groupId: GroupId;
  /** For a personal invitation, which needs no approval. Look it up under the group's lock to `accept` it. */
  invitation?: { addressLabel: string | null; accept(): Promise<void> };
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
  return admission ?? resolvePersonalCode(tx, code, userId);
}
