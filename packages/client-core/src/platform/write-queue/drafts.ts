import type { Dispatch, SetStateAction } from "react";
import { z } from "zod";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { phoneClock } from "#platform/clock";
import { perAccount } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { keepStored } from "./keep-stored";
import { mergeEntries } from "./merge-entries";

const draftsOf = perAccount(({ storage }) => {
  const drafts = createStore<Record<string, string>>(() => ({}));
  void keepStored(drafts, {
    storage,
    clock: phoneClock,
    key: "drafts",
    schema: z.record(z.string(), z.string()),
    toStored: (all) => Object.fromEntries(Object.entries(all).filter(([, text]) => text !== "")),
    restore: (stored) => drafts.setState((typedSince) => ({ ...stored, ...typedSince })),
    merge: (stored, before = {}, after) =>
      Object.fromEntries(
        mergeEntries(Object.entries(stored), Object.entries(before), Object.entries(after), ([id]) => [id]),
      ),
  });
  return drafts;
});

/** Like `useState`, but the text outlasts its field and a restart. There is one for each chat, report or alert. */
export function useDraft(subjectId: string): [string, Dispatch<SetStateAction<string>>] {
  const drafts = draftsOf(useAccount());
  return [
    useStore(drafts, (all) => all[subjectId] ?? ""),
    (next) =>
      drafts.setState((all) => ({
        [subjectId]: typeof next === "string" ? next : next(all[subjectId] ?? ""),
      })),
  ];
}
