import { useAttempt } from "@watch/client-core/emergency/account-sender";
import { useEffect } from "react";
import { keepAwake } from "../../device/awake";

/** The tries last 5 minutes, and most phones lock in less than one. */
export function AwakeWhileSending(): null {
  const isSending = useAttempt()?.progress.phase === "sending";
  useEffect(() => (isSending ? keepAwake() : undefined), [isSending]);
  return null;
}
