import type { Invitee } from "@watch/shared/contracts/invitations";
import type { ResidentList, SkippedRow } from "@watch/shared/contracts/resident-lists";

/** What the coordinator has changed in the preview, by `keyOf`. A correction of null means paper. */
export type Choices = {
  leftOut: Record<string, boolean>;
  corrected: Record<string, string | null | undefined>;
};

export const noChoices: Choices = { leftOut: {}, corrected: {} };

/** One row may hold two people. */
export function keyOf({
  email,
  name,
  row,
}: {
  email: string | null;
  name: string | null;
  row?: number;
}): string {
  return `${row ?? ""} ${email ?? name ?? ""}`;
}

export function skippedFor(list: ResidentList, reason: SkippedRow["reason"]): SkippedRow[] {
  return list.skipped.filter((row) => row.reason === reason);
}

/** A sheet of paper needs something that says whose letterbox it goes in. */
export function isAddressable({ name, address }: SkippedRow): boolean {
  return name !== null || address !== null;
}

/** Rows for paper that lack a name or a place where most rows have both. They may be notes and not people. */
export function doubtfulPaper(list: ResidentList): SkippedRow[] {
  const paper = skippedFor(list, "no_email").filter(isAddressable);
  const everyone = [...list.people, ...paper];
  const complete = everyone.filter(({ name, address }) => name && address);
  return complete.length * 2 > everyone.length ? paper.filter(({ name, address }) => !name || !address) : [];
}

function asInvitee({ email, name, address, section }: Invitee): Invitee {
  return { email, name, address, section };
}

export function chosenInvitees(list: ResidentList, { leftOut, corrected }: Choices): Invitee[] {
  const paper = skippedFor(list, "no_email").filter(isAddressable);
  const mended = skippedFor(list, "malformed_email").flatMap((row) => {
    const email = corrected[keyOf(row)];
    return email === undefined ? [] : [{ ...row, email }];
  });
  const ticked = [...list.people, ...paper].filter((person) => !leftOut[keyOf(person)]);
  return [...ticked.map(asInvitee), ...mended.map((row) => ({ ...asInvitee(row), corrected: true }))];
}
