import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { ListCorrections, ResidentList, SkippedRow } from "@watch/shared/contracts/resident-lists";
import { HttpError } from "#platform/errors";
import { enterGroup } from "#features/groups/gate";
import { perRuntime, type Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction } from "#platform/transaction";
import { fingerprintOf, invitedBefore } from "./inviting";
import { createListReader } from "@watch/resident-list/read-in-background";
import { ListError } from "@watch/resident-list/errors";
import { rememberChoices, rememberedChoices } from "./list-choices";
import { compareWithList, knownResidents } from "./list-comparison";

const readerOf = perRuntime(() => createListReader());

function throwAsHttpError(error: unknown): never {
  if (!(error instanceof ListError)) throw error;
  const { code, message } = error;
  if (code === "list_too_large") throw new HttpError(413, { code, message });
  throw new HttpError(422, { code, message, fields: { body: message } });
}

/** Says what inviting this list would do, and how it differs from the group. Only the choice of columns is stored. */
export async function previewList(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  bytes: Uint8Array,
  corrections: ListCorrections,
): Promise<ResidentList> {
  const known = await inTransaction(runtime, async (tx) => {
    await consumeRateLimit(tx, "listPreviewsPerPerson", userId);
    await enterGroup(tx, userId, groupId, "administer");
    return invitedBefore(tx.db, groupId);
  });
  const remembered = await rememberedChoices(runtime.db, groupId);
  const list = await readerOf(runtime)(bytes, { ...corrections, remembered }).catch(throwAsHttpError);
  if (corrections.columns || corrections.sectionColumn !== undefined) {
    await rememberChoices(runtime.db, groupId, list.choices);
  }
  const visibleRows = [...list.people, ...list.skipped.filter(({ reason }) => reason !== "hidden")];
  const { comparison, memberRows, invitedRows } = compareWithList(
    await knownResidents(runtime.db, groupId),
    visibleRows,
  );

  const people: ResidentList["people"] = [];
  const skipped: SkippedRow[] = [];
  const isKnown = (person: Omit<SkippedRow, "reason">): boolean =>
    known.has(fingerprintOf(runtime.secrets, groupId, person));
  for (const person of list.people) {
    if (isKnown(person)) skipped.push({ ...person, reason: "already_invited" });
    else people.push(person);
  }
  for (const row of list.skipped) {
    const needsPaper = row.reason === "no_email";
    const hadPaper =
      (needsPaper && invitedRows.has(row)) ||
      (row.reason !== "repeat" && row.reason !== "hidden" && isKnown({ ...row, email: null }));
    if (needsPaper && !hadPaper && memberRows.has(row)) skipped.push({ ...row, reason: "already_member" });
    else skipped.push(hadPaper ? { ...row, reason: "already_invited" } : row);
  }
  return { ...list, ...comparison, people, skipped: skipped.toSorted((a, b) => a.row - b.row) };
}
