import type { AlertId } from "@watch/shared/contracts/ids";
import type { Dispatch, SetStateAction } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { perAccount } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";

const draftsOf = perAccount(() => createStore<Record<string, string>>(() => ({})));

/** Like `useState`, but the text outlasts its field, which is removed when the alert ends or is closed. */
export function useReplyDraft(alertId: AlertId): [string, Dispatch<SetStateAction<string>>] {
  const drafts = draftsOf(useAccount());
  return [
    useStore(drafts, (all) => all[alertId] ?? ""),
    (next) =>
      drafts.setState((all) => ({ [alertId]: typeof next === "string" ? next : next(all[alertId] ?? "") })),
  ];
}
