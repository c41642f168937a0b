import { randomUUID } from "node:crypto";
import type { GroupId, InvitationRoundId, UserId } from "@watch/shared/contracts/ids";
import type { InvitationRound, NewInvitations } from "@watch/shared/contracts/invitations";
import type { Resident } from "@watch/shared/contracts/resident-lists";
import { rates } from "@watch/shared/limits";
import { searchKey } from "@watch/shared/rules/search";
import { eq, sql } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { idTaken, HttpError } from "#platform/errors";
import { logAdminAction } from "#features/groups/admin-log";
import { randomJoinCode } from "#features/groups/codes";
import { enterGroup } from "#features/groups/gate";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import type { Secrets } from "#platform/secrets";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction, type Transaction } from "#platform/transaction";
import { queueMail } from "./mail";
import { residentKey, tidyResident } from "@watch/shared/rules/residents";
import { expiryFrom } from "./status";
import { type InvitationRow, invitations } from "./tables";

type Person = Resident & { email: string | null };
type Made = Pick<InvitationRow, "id" | "groupId" | "invitedBy" | "mailings">;

/** It differs from group to group, and from the hash of a sign-in, so it links the person to nothing else. */
export function fingerprintOf(secrets: Secrets, groupId: GroupId, person: Person): string {
  return secrets.fingerprint(`invited ${groupId} ${residentKey(person)}`);
}

export async function invitedBefore(db: Db, groupId: GroupId): Promise<Set<string>> {
  const rows = await db
    .select({ fingerprint: invitations.fingerprint })
    .from(invitations)
    .where(eq(invitations.groupId, groupId));
  return new Set(rows.map(({ fingerprint }) => fingerprint));
}

/** The cap that keeps the server from being a spam relay. Either all of them fit, or none is made. */
export async function consumeInvitationLimit(tx: Transaction, userId: UserId, count: number): Promise<void> {
  if (count === 0) return;
  try {
    await consumeRateLimit(tx, "invitationsPerPerson", userId, count);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const most = rates.invitationsPerPerson.most.toLocaleString("en-GB");
    const message = `That would pass your limit of ${most} invitations a day, so none was made. Invite fewer people, ask another coordinator, or try again tomorrow.`;
    throw new HttpError(error.status, { ...error.problem, code: "daily_cap", message });
  }
}

function madeInRound(db: Db, roundId: InvitationRoundId): Promise<Made[]> {
  const { id, groupId, invitedBy, mailings } = invitations;
  return db
    .select({ id, groupId, invitedBy, mailings })
    .from(invitations)
    .where(eq(invitations.roundId, roundId));
}

/** One statement with one parameter, however long the list. Whoever has the same fingerprint is passed over. */
async function insertAll(
  { db, now, runtime }: Transaction,
  round: { id: string; groupId: GroupId; userId: UserId },
  people: Person[],
): Promise<void> {
  const rows = people.map((person) => ({
    ...person,
    fingerprint: fingerprintOf(runtime.secrets, round.groupId, person),
    code: randomJoinCode(),
    search: searchKey(`${person.name ?? ""} ${person.address ?? ""}`),
  }));
  await db.execute(sql`
    insert into ${invitations} (group_id, round_id, invited_by, expires_at, state, mailings,
      fingerprint, code, email, name, address, search_text)
    select ${round.groupId}, ${round.id}, ${round.userId}, ${expiryFrom(now)},
      case when email is null then 'paper' else 'queued' end, (email is not null)::int,
      fingerprint, code, email, name, address, search
    from json_to_recordset(${JSON.stringify(rows)})
      as person(fingerprint text, code text, email text, name text, address text, search text)
    on conflict (group_id, fingerprint) do nothing`);
}

/** It never looks for an account, so neither its answer nor its timing shows who has one. */
export function invite(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  { id = randomUUID(), people }: NewInvitations,
): Promise<InvitationRound> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    await enterGroup(tx, userId, groupId, "administer");
    let made = await madeInRound(tx.db, id);
    if (made.some((row) => row.groupId !== groupId || (row.invitedBy ?? userId) !== userId)) throw idTaken();

    if (made.length === 0) {
      const tidied = people.map((person) => ({ ...tidyResident(person), email: person.email ?? null }));
      await insertAll(tx, { id, groupId, userId }, tidied);
      made = await madeInRound(tx.db, id);
      await consumeInvitationLimit(tx, userId, made.length);
      await queueMail(tx, made);
      if (made.length > 0) await logAdminAction(tx, groupId, userId, "invited", { count: made.length });
    }
    const queued = made.filter(({ mailings }) => mailings > 0).length;
    return { id, queued, paper: made.length - queued, skipped: Math.max(0, people.length - made.length) };
  });
}
