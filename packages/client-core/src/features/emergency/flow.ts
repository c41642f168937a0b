import { alertKind } from "@watch/shared/contracts/alerts";
import { type GroupId, ids } from "@watch/shared/contracts/ids";
import { millisecondsInHour } from "date-fns/constants";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Account, perAccount } from "#platform/session/account";
import { phoneClock } from "#platform/clock";
import { type Attempt, type Details, statements } from "./state";
import { keepStored } from "#platform/write-queue/keep-stored";

/** Longer than a call to 112. A flow that is left alone for this long is over. */
export const ABANDONED_AFTER_MS = millisecondsInHour;

const draft = z.object({
  step: z.enum(["call", "groups", "result", "cancelled"]),
  kind: alertKind,
  /** Every other group is ticked, including one that loads late. */
  untickedGroupIds: z.array(ids.group),
  statements,
});
export type Draft = z.output<typeof draft>;

const flowState = z.object({
  /** Null until a kind is chosen. */
  draft: draft.nullable(),
  /** The alert whose screen was open when Call 112 was pressed. */
  dialledFromAlertId: ids.alert.nullable(),
});
export type FlowState = z.output<typeof flowState>;

/** Format 1 has `signals` for `statements`. */
const format1Draft = draft
  .omit({ statements: true })
  .extend({ signals: statements })
  .transform(({ signals, ...rest }): Draft => ({ ...rest, statements: signals }));
const storedFlowState = flowState.extend({ draft: z.union([draft, format1Draft]).nullable() });

export function newDraft(kind: Draft["kind"]): Draft {
  return {
    step: "call",
    kind,
    untickedGroupIds: [],
    statements: { cannotTalk: false, senderCall: null },
  };
}

/** The choices behind an unsent alert, including the statements that were ticked after Send. */
export function draftOf({ kind, groups }: Attempt, details: Details, myGroups: { id: GroupId }[]): Draft {
  const { awayFromHome, place, cannotTalk = false, senderCall = null } = details;
  const isUnticked = (id: GroupId): boolean => groups !== null && !groups.some((group) => group.id === id);
  return {
    step: "result",
    kind,
    untickedGroupIds: myGroups.map(({ id }) => id).filter(isUnticked),
    statements: { awayFromHome, place, cannotTalk, senderCall },
  };
}

export interface Flow {
  /** The current step and choices. It is stored, since the phone may kill the app during the call. */
  store: StoreApi<FlowState>;
  restored: Promise<void>;
  /** How many screens of this person's own emergency are in view. Practice does not count. */
  inView: StoreApi<number>;
}

export const flowOf: (account: Account) => Flow = perAccount(({ storage }) => {
  const store = createStore<FlowState>(() => ({ draft: null, dialledFromAlertId: null }));
  const restored = keepStored(store, {
    storage,
    clock: phoneClock,
    key: "emergency-flow",
    schema: storedFlowState,
    toStored: (state) => state,
    restore(stored, awayMs) {
      if (Math.abs(awayMs) < ABANDONED_AFTER_MS && !store.getState().draft) store.setState(stored);
    },
  });
  return { store, restored, inView: createStore(() => 0) };
});
