import { alertKind } from "@watch/shared/contracts/alerts";
import { millisecondsInHour } from "date-fns/constants";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Account, perAccount } from "#platform/session/account";
import { phoneClock } from "./clock";
import { signals } from "./state";
import { keepStored } from "./stored";

/** Longer than a call to 112. A flow that is left alone for this long is over. */
export const ABANDONED_AFTER_MS = millisecondsInHour;

const draft = z.object({
  step: z.enum(["call", "groups", "result", "cancelled"]),
  kind: alertKind,
  /** Kept as the exceptions, so that a group which loads late is ticked too. */
  untickedGroupIds: z.array(z.string()),
  signals,
});
export type Draft = z.output<typeof draft>;

const place = z.object({
  /** Null until a kind is chosen. */
  draft: draft.nullable(),
  /** The alert of theirs from which they went to the dialler. */
  dialledFromAlertId: z.string().nullable(),
});
export type Place = z.output<typeof place>;

export function newDraft(kind: Draft["kind"]): Draft {
  return {
    step: "call",
    kind,
    untickedGroupIds: [],
    signals: { awayFromHome: false, cannotTalk: false, senderCall: null },
  };
}

export interface Flow {
  /** Where they are in the flow. It is stored, since the phone may kill the app during the call. */
  place: StoreApi<Place>;
  restored: Promise<void>;
  /** How many screens of their own real emergency are in view. */
  inView: StoreApi<number>;
}

export const flowOf: (account: Account) => Flow = perAccount(({ storage }) => {
  const store = createStore<Place>(() => ({ draft: null, dialledFromAlertId: null }));
  const restored = keepStored(store, {
    storage,
    clock: phoneClock,
    key: "emergency-flow",
    schema: place,
    restore: (stored, awayMs) =>
      Math.abs(awayMs) < ABANDONED_AFTER_MS && !store.getState().draft ? stored : {},
  });
  return { place: store, restored, inView: createStore(() => 0) };
});
