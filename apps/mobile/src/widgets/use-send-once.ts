import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useRef } from "react";

type Words = { id: string; text: string };

/** For a `Composer`. The same words keep their id until they are answered, so a second try cannot post them twice. */
export function useSendOnce(post: (words: Words) => Promise<unknown>): (text: string) => Promise<void> {
  const account = useAccount();
  const unanswered = useRef<Words>(undefined);

  return async (text) => {
    if (unanswered.current?.text !== text) unanswered.current = { id: account.newId(), text };
    await post(unanswered.current);
    unanswered.current = undefined;
  };
}
