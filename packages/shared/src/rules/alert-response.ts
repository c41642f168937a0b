import type { AlertResponse, ResponseStatus } from "../contracts/alerts";

export type Answer = Exclude<ResponseStatus, "delivered" | "seen">;

export function isAnswer(status: ResponseStatus): status is Answer {
  return status !== "delivered" && status !== "seen";
}

/** Any answer implies seen, and seen implies delivered. `called_112` can be combined with any other answer. */
export function withStatus(response: AlertResponse, status: ResponseStatus): AlertResponse {
  return {
    ...response,
    delivered: true,
    seen: response.seen || status !== "delivered",
    answer: isAnswer(status) && status !== "called_112" ? status : response.answer,
    called112: response.called112 || status === "called_112",
  };
}

/** Takes back one answer, or all of them. Seen and delivered are never undone. */
export function withoutAnswer(response: AlertResponse, answer?: Answer): AlertResponse {
  return {
    ...response,
    answer: answer === undefined || answer === response.answer ? null : response.answer,
    called112: response.called112 && answer !== undefined && answer !== "called_112",
  };
}
