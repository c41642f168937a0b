import { anyId } from "@watch/shared/contracts/ids";
import type { Secrets } from "#platform/secrets";

type Purpose = "sign-in" | "undo e-mail change" | "unsubscribe";

/** Names a row, and proves that this server wrote the link. The row decides whether it still works. */
export function linkToken(secrets: Secrets, purpose: Purpose, rowId: string): string {
  return `${rowId}_${secrets.fingerprint(`${purpose}:${rowId}`)}`;
}

export function rowIdIn(secrets: Secrets, purpose: Purpose, token: string): string | undefined {
  const rowId = anyId.safeParse(token.split("_")[0]).data;
  // Comparing fingerprints takes no longer for a guess that starts right.
  const isOurs =
    rowId && secrets.fingerprint(token) === secrets.fingerprint(linkToken(secrets, purpose, rowId));
  return isOurs ? rowId : undefined;
}
