import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Id, IdKind } from "@watch/shared/contracts/ids";
import { useRef } from "react";

type Draft<Kind extends IdKind> = { id: Id<Kind>; text: string };

/** For a `Composer`. The same text keeps its id until the server accepts it, so a retry cannot post it twice. */
export function useSendOnce<Kind extends IdKind>(
  kind: Kind,
  post: (draft: Draft<Kind>) => Promise<unknown>,
): (text: string) => Promise<void> {
  const account = useAccount();
  const pending = useRef<Draft<Kind>>(undefined);

  return async (text) => {
    if (pending.current?.text !== text) pending.current = { id: account.newId(kind), text };
    await post(pending.current);
    pending.current = undefined;
  };
}
