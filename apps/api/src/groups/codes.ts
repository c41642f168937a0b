import { randomInt } from "node:crypto";
import { joinCodeAlphabet, joinCodeLength } from "@watch/shared/rules/join-code";
import { eq } from "drizzle-orm";
import type { Work } from "../work";
import { groups } from "./tables";

export function randomJoinCode(): string {
  return Array.from(
    { length: joinCodeLength },
    () => joinCodeAlphabet[randomInt(joinCodeAlphabet.length)],
  ).join("");
}

/** What a code lets its holder into. */
export interface Admission {
  groupId: string;
  /** For a personal invitation, which needs no approval. Call `accept` under the group's lock, on joining. */
  invitation?: { addressLabel: string | null; accept(): Promise<void> };
}

/** Looks a code up without using it. */
export async function resolveJoinCode({ db }: Work, code: string): Promise<Admission | undefined> {
  const [admission] = await db.select({ groupId: groups.id }).from(groups).where(eq(groups.inviteCode, code));
  return admission;
}
