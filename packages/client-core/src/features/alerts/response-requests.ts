import { alertApi, type AlertResponse, helpAnswer } from "@watch/shared/contracts/alerts";
import type { AlertId } from "@watch/shared/contracts/ids";
import { z } from "zod";
import type { Account } from "#platform/session/account";

const options = { timeoutMs: 5000 };

/** Null and false take an answer back. */
export const responseChange = z
  .object({
    answer: helpAnswer.nullable(),
    called112: z.boolean(),
    seen: z.literal(true),
    delivered: z.literal(true),
    /** For a helper: the revision at which they saw a change or the ending. */
    seenRevision: z.number(),
  })
  .partial();
export type ResponseChange = z.output<typeof responseChange>;

export type Field = keyof ResponseChange;

/** Tells the server one field of a change. */
export async function sendField(
  { api }: Account,
  id: AlertId,
  field: Field,
  change: ResponseChange,
): Promise<AlertResponse> {
  const params = { id };
  if (field === "seenRevision")
    return api(alertApi.seeNews, { params, body: { revision: change.seenRevision ?? 1 } }, options);
  if (field === "answer" && !change.answer) {
    // The server may hold an answer whose confirmation was lost, so ask it which one there is to take back.
    const held = await api(alertApi.respond, { params, body: { status: "seen" } }, options);
    return held.answer ? api(alertApi.takeBack, { params, query: { status: held.answer } }, options) : held;
  }
  if (field === "called112" && !change.called112) {
    return api(alertApi.takeBack, { params, query: { status: "called_112" } }, options);
  }
  const status = {
    answer: change.answer ?? "seen",
    called112: "called_112",
    seen: "seen",
    delivered: "delivered",
  } as const;
  return api(alertApi.respond, { params, body: { status: status[field] } }, options);
}
