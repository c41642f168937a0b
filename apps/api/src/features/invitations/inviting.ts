import type { GroupId, InvitationRoundId, SectionId, UserId } from "@watch/shared/contracts/ids";
import type { InvitationRound, NewInvitations } from "@watch/shared/contracts/invitations";
import type { Resident } from "@watch/shared/contracts/resident-lists";
import { JOIN_CODE_LENGTH, PAPER_CODE_LENGTH } from "@watch/shared/contracts/join-code";
import { t } from "@watch/shared/i18n/translate";
import { rates } from "@watch/shared/limits";
import { searchKey } from "@watch/shared/rules/search";
import { and, eq, isNull, or, sql } from "drizzle-orm";
import { createOnce } from "#platform/create-once";
import type { Db } from "#platform/db/database";
import { newId } from "#platform/ids";
import { logAdminAction } from "#features/groups/admin-log";
import { randomCode } from "#platform/random-code";
import { enterGroup } from "#features/groups/gate";
import { sectionsNamed } from "#features/groups/sections";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import type { Secrets } from "#platform/secrets";
import { consumeRateLimit, refuseAs } from "#platform/rate-limit/rate-limit";
import { inTransaction, type Transaction } from "#platform/transaction";
import { queueMail } from "./queueing";
import { residentKey, tidyResident } from "@watch/shared/rules/residents";
import { expiryFrom } from "./status";
import { type InvitationRow, invitations } from "./tables";

type Person = Resident & { email: string | null };

/** It differs between groups and from the sign-in hash, so it cannot link the person to anything else. */
export function fingerprintOf(secrets: Secrets, groupId: GroupId, person: Person): string {
  return secrets.fingerprint(`invited ${groupId} ${residentKey(person)}`);
}

/** A corrected invitation counts under its wrong address too, which the next list may still have. */
export async function invitedBefore(db: Db, groupId: GroupId): Promise<Set<string>> {
  const rows = await db
    .select({ fingerprint: invitations.fingerprint, listed: invitations.listedFingerprint })
    .from(invitations)
    .where(eq(invitations.groupId, groupId));
  return new Set(rows.flatMap(({ fingerprint, listed }) => [fingerprint, listed ?? fingerprint]));
}

/** The cap that keeps the server from being a spam relay. Either all of them fit, or none is made. */
export async function consumeInvitationLimit(tx: Transaction, userId: UserId, count: number): Promise<void> {
  if (count === 0) return;

  const message = t(
    "That would pass your limit of {most, plural, one {# invitation} other {# invitations}} a day, so none was made. Invite fewer people, ask another coordinator, or try again tomorrow.",
    { most: rates.invitationsPerPerson.most },
  );
  await consumeRateLimit(tx, "invitationsPerPerson", userId, count).catch(refuseAs("daily_cap", message));
}

type Made = Pick<InvitationRow, "id" | "mailings" | "state">;

function invitationsOfRound(db: Db, roundId: InvitationRoundId): Promise<Made[]> {
  return db
    .select({ id: invitations.id, mailings: invitations.mailings, state: invitations.state })
    .from(invitations)
    .where(eq(invitations.roundId, roundId));
}

async function readRound(db: Db, id: InvitationRoundId, peopleCount: number): Promise<InvitationRound> {
  const made = await invitationsOfRound(db, id);
  const counts = { queued: 0, held: 0, barred: 0, paper: 0 };
  for (const { state, mailings } of made) {
    counts[state === "held" || state === "barred" ? state : mailings > 0 ? "queued" : "paper"]++;
  }
  return { id, ...counts, skipped: Math.max(0, peopleCount - made.length) };
}

export function searchTextOf({ name, address }: Pick<Resident, "name" | "address">): string {
  return searchKey(`${name ?? ""} ${address ?? ""}`);
}

/** One statement with one parameter, however long the list. Anyone already invited is skipped. */
async function insertAll(
  { db, now, runtime }: Transaction,
  round: { id: InvitationRoundId; groupId: GroupId; userId: UserId; note: string | null },
  people: (Person & { sectionId?: SectionId; corrected?: boolean })[],
): Promise<void> {
  const rows = people.map((person) => ({
    ...person,
    fingerprint: fingerprintOf(runtime.secrets, round.groupId, person),
    listed:
      person.corrected && (person.name ?? person.address)
        ? fingerprintOf(runtime.secrets, round.groupId, { ...person, email: null })
        : null,
    code: randomCode(person.email ? JOIN_CODE_LENGTH : PAPER_CODE_LENGTH),
    search: searchTextOf(person),
  }));
  const known = await invitedBefore(db, round.groupId);
  const fresh = rows.filter(({ fingerprint }) => !known.has(fingerprint));
  await db.execute(sql`
    insert into ${invitations} (group_id, round_id, invited_by, sent_by, note, expires_at, state, mailings,
      fingerprint, listed_fingerprint, code, email, name, address, section_id, search_text)
    select ${round.groupId}, ${round.id}, ${round.userId}, ${round.userId}, ${round.note}, ${expiryFrom(now)},
      case when email is null then 'paper' else 'queued' end, (email is not null)::int,
      fingerprint, listed, code, email, name, address, "sectionId", search
    from json_to_recordset(${JSON.stringify(fresh)})
      as person(fingerprint text, listed text, code text, email text, name text, address text,
        "sectionId" uuid, search text)
    on conflict (group_id, fingerprint) do nothing`);
}

/** It looks for no account but those of the group's removed members, so it does not show who has one. */
export function invite(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  { id = newId("invitationRound"), people, note }: NewInvitations,
): Promise<InvitationRound> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    const { group } = await enterGroup(tx, userId, groupId, "administer");
    return createOnce(tx, {
      id,
      userId,
      idColumn: invitations.roundId,
      // An accepted invitation no longer says who sent it.
      isRepeat: and(
        eq(invitations.groupId, groupId),
        or(eq(invitations.invitedBy, userId), isNull(invitations.invitedBy)),
      ),
      read: () => readRound(tx.db, id, people.length),
      async create() {
        const sections = await sectionsNamed(
          tx,
          groupId,
          userId,
          people.map(({ section }) => section),
        );
        const tidied = people.map((person, index) => ({
          ...tidyResident(person),
          sectionId: sections[index]?.id,
          email: person.email ?? null,
          corrected: person.corrected,
        }));
        await insertAll(tx, { id, groupId, userId, note: note || null }, tidied);
        const made = await invitationsOfRound(tx.db, id);
        await consumeInvitationLimit(tx, userId, made.length);
        await queueMail(
          tx,
          group,
          made.map((row) => row.id),
        );
        if (made.length > 0) await logAdminAction(tx, groupId, userId, "invited", { count: made.length });
        return readRound(tx.db, id, people.length);
      },
    });
  });
}
